import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../theme';
import { SpotIllustration } from '../art/SpotIllustration';
import { AppText } from '../common/AppText';
import { Deferred } from '../common/Deferred';
import { ScrollContent } from '../common/ScrollContent';
import { TextButton } from '../common/TextButton';
import { BenefitList } from './BenefitList';
import { BillingOutcome } from './BillingOutcome';
import { MemberItemGallery } from './MemberItemGallery';
import { MembershipLinks } from './MembershipLinks';
import { PlanPicker } from './PlanPicker';

const RenewalTerms = () => (
  <AppText variant="caption" color="textMuted">
    Payment is taken from your store account when you confirm. The subscription
    renews automatically unless you cancel it there at least 24 hours before the
    period ends. If you leave, you keep your records, your rolls and everything
    you bought; members’ items can be used again when you return.
  </AppText>
);

/** What a non-member sees. `billing` is the result of `useBillingActions`. */
export const MembershipOffer = ({ billing }) => {
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();

  const checkout = (
    <View style={!isCompact && styles.pinnedCheckout}>
      <View style={styles.plans}>
        <PlanPicker
          isPurchasing={billing.isBusy && billing.name === 'purchase'}
          onPurchase={billing.purchasePlan}
        />
        <BillingOutcome status={billing.status} error={billing.error} />
      </View>
      <MembershipLinks>
        <TextButton
          title={
            billing.isBusy && billing.name === 'restore'
              ? 'Restoring…'
              : 'Restore'
          }
          label="Restore purchases"
          disabled={billing.isBusy}
          onPress={billing.restorePurchases}
        />
        <TextButton
          title="Manage"
          label="Manage subscription"
          disabled={billing.isBusy}
          onPress={billing.openManagePage}
        />
      </MembershipLinks>
    </View>
  );

  return (
    <>
      <ScrollContent>
        <View style={styles.hero}>
          {!isLargeText && (
            <SpotIllustration name="membership" size={isCompact ? 88 : 112} />
          )}
          <View style={styles.heroText}>
            <AppText variant={isCompact ? 'heading' : 'title'} role="heading">
              See the whole picture
            </AppText>
            <AppText color="textSecondary">
              Logging is always free. Membership adds more.
            </AppText>
          </View>
        </View>
        <BenefitList />
        {isCompact && checkout}
        {isCompact && <RenewalTerms />}
        <Deferred>
          <MemberItemGallery />
        </Deferred>
        {!isCompact && <RenewalTerms />}
      </ScrollContent>
      {!isCompact && checkout}
    </>
  );
};

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  heroText: { flex: 1, gap: spacing.xs },
  plans: { gap: spacing.sm },
  pinnedCheckout: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
