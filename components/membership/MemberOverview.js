import { useNavigation } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useEquippedItems } from '../../hooks/shop/useEquippedItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';
import { spacing } from '../../theme';
import { RoomScene } from '../art/rooms/RoomScene';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Deferred } from '../common/Deferred';
import { ScrollContent } from '../common/ScrollContent';
import { BenefitList } from './BenefitList';
import { BillingOutcome } from './BillingOutcome';
import { MembershipLinks } from './MembershipLinks';
import { PlanSwitch } from './PlanSwitch';

/** What a member sees. `isNewMember` welcomes one who joined on this screen. */
export const MemberOverview = ({ billing, statusText, isNewMember }) => {
  const navigation = useNavigation();
  const isFocused = useDeferredFocus();
  const equippedItems = useEquippedItems();
  const title = isNewMember ? 'Thanks for joining' : 'You’re a member';
  useAnnouncement(isNewMember ? title : null);

  return (
    <ScrollContent>
      <RoomScene
        {...equippedItems}
        mood={isNewMember ? 'celebrating' : 'idle'}
        isAnimated={isFocused}
        style={styles.scene}
      />
      <View style={styles.titles}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {statusText}
        </AppText>
      </View>
      {isNewMember ? (
        <Button title="Continue" onPress={() => navigation.goBack()} />
      ) : (
        <Button
          title="Manage subscription"
          variant="secondary"
          onPress={billing.openManagePage}
        />
      )}
      <BillingOutcome
        error={billing.name === 'manage' ? billing.error : null}
      />
      {/* Google Play's subscription page cannot switch between products. */}
      {Platform.OS === 'android' && !isNewMember && (
        <PlanSwitch billing={billing} />
      )}
      <Deferred>
        <BenefitList />
        <MembershipLinks />
      </Deferred>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  scene: { aspectRatio: 1.75 },
  titles: { gap: spacing.xs },
});
