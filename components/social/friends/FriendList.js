import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScrollRevealContext } from '../../../context/ScrollRevealContext';
import { useScrollReveal } from '../../../hooks/useScrollReveal';
import { selectFriends } from '../../../store/social/socialSelectors';
import { spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { SectionHeading } from '../../common/SectionHeading';
import { NoteAllowance } from '../NoteAllowance';
import { FriendOptions } from './FriendOptions';
import { FriendRow } from './FriendRow';
import { GiftDialog } from './GiftDialog';

const NoFriends = () => (
  <Card>
    <AppText variant="label">No friends yet</AppText>
    <AppText color="textSecondary">
      Share your code or enter theirs, then swap notes and rolls. Friends never
      see your visits.
    </AppText>
  </Card>
);

/** The scrolling list of friends, with `children` above it. */
export const FriendList = ({ children }) => {
  const friends = useSelector(selectFriends);
  const scrollRef = useRef(null);
  const { reveal, scrollViewProps } = useScrollReveal(scrollRef);
  const [giftFriend, setGiftFriend] = useState(null);
  const [optionsFriend, setOptionsFriend] = useState(null);

  return (
    <>
      <FlatList
        ref={list => {
          scrollRef.current = list?.getNativeScrollRef();
        }}
        {...scrollViewProps}
        data={friends}
        keyExtractor={({ friendId }) => friendId}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping would take the focus from the code field.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScrollRevealContext value={reveal}>{children}</ScrollRevealContext>
            <SectionHeading title="Your friends">
              <NoteAllowance style={styles.allowance} />
            </SectionHeading>
          </View>
        }
        ListEmptyComponent={NoFriends}
        renderItem={({ item }) => (
          <FriendRow
            friend={item}
            onSendRolls={setGiftFriend}
            onOpenOptions={setOptionsFriend}
          />
        )}
      />
      {giftFriend && (
        <GiftDialog friend={giftFriend} onClose={() => setGiftFriend(null)} />
      )}
      {optionsFriend && (
        <FriendOptions
          friend={optionsFriend}
          onClose={() => setOptionsFriend(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  header: { gap: spacing.lg },
  allowance: { minHeight: 44 },
});
