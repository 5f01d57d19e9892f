import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { YEARLY_PLAN } from '../../constants/membership';
import { usePlatform } from '../../context/PlatformContext';
import {
  formatPlanPrice,
  getYearlySavingPercent,
} from '../../services/membership/membershipText';
import { usePlansQuery } from '../../store/membership/membershipApi';
import { spacing } from '../../theme';
import { getUserMessage } from '../../utils/errors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { PlanOption } from './PlanOption';

/** The plans at the store's prices, and the button that subscribes. */
export const PlanPicker = ({ isPurchasing, onPurchase }) => {
  const { haptics } = usePlatform();
  const { data: plans, error, isFetching, refetch } = usePlansQuery();
  const [selectedId, setSelectedId] = useState(YEARLY_PLAN.productId);

  if (error && !isFetching) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="Prices aren’t available"
        message={getUserMessage(error, 'Try again in a moment.')}
      >
        <TextButton title="Try again" onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!plans) {
    return <LoadingState label="Loading prices" />;
  }

  const selectedPlan =
    plans.find(plan => plan.productId === selectedId) ?? plans[0];

  const selectPlan = productId => {
    haptics.playSelection();
    setSelectedId(productId);
  };

  return (
    <View style={styles.column}>
      <View role="radiogroup" aria-label="Plan" style={styles.column}>
        {plans.map(plan => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            savingPercent={
              plan.productId === YEARLY_PLAN.productId
                ? getYearlySavingPercent(plans)
                : null
            }
            isSelected={plan === selectedPlan}
            onPress={() => selectPlan(plan.productId)}
          />
        ))}
      </View>
      <Button
        title={`Subscribe for ${formatPlanPrice(selectedPlan)}`}
        isBusy={isPurchasing}
        onPress={() => onPurchase(selectedPlan.productId)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {`Renews every ${selectedPlan.period} until you cancel.`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
