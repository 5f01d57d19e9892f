import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { spacing } from '../../../theme';
import { getLocalDate } from '../../../utils/dates';
import { formatLocalDate } from '../../../utils/format';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { RowText } from '../../common/RowText';
import { FriendAvatar } from './FriendAvatar';

export const FriendRow = memo(({ friend, onSendRolls, onOpenOptions }) => {
  const navigation = useNavigation();
  const { locale } = usePlatform();
  const { friendId, displayName, addedAt } = friend;
  const addedOn = formatLocalDate(getLocalDate(locale, Date.parse(addedAt)));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <FriendAvatar friendId={friendId} />
        <RowText title={displayName} description={`Since ${addedOn}`} />
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={`Options for ${displayName}`}
          onPress={() => onOpenOptions(friend)}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          title="Send rolls"
          label={`Send rolls to ${displayName}`}
          icon="gift-outline"
          size="small"
          variant="secondary"
          onPress={() => onSendRolls(friend)}
          style={styles.button}
        />
        <Button
          title="Visit wall"
          label={`Visit wall of ${displayName}`}
          icon="note-text-outline"
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate('Wall', { ownerId: friendId })}
          style={styles.button}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
