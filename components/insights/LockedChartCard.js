import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { BLURRED_CHART_HEIGHT, BlurredChart } from '../charts/BlurredChart';
import { ChartCard } from '../charts/ChartCard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** `chart` is an entry of constants/lockedCharts. The card reads no visits. */
export const LockedChartCard = ({
  chart: { title, finding, sample },
  onUnlock,
}) => (
  <ChartCard
    title={title}
    finding={finding}
    action={
      <AppText aria-hidden variant="caption" color="textMuted">
        Sample
      </AppText>
    }
  >
    <View style={styles.frame}>
      <View aria-hidden style={styles.sample}>
        <BlurredChart sample={sample} />
      </View>
      <Button
        title="Membership"
        label={`Unlock ${title} with Membership`}
        icon="lock"
        variant="secondary"
        size="small"
        onPress={onUnlock}
        style={styles.button}
      />
    </View>
  </ChartCard>
);

const styles = StyleSheet.create({
  frame: {
    height: BLURRED_CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: { position: 'absolute', inset: 0, opacity: 0.75 },
  button: {
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.background,
  },
});
