import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUrineShade, URINE_SHADES } from '../../constants/urineScale';
import { spacing } from '../../theme';
import { BandBrackets } from './BandBrackets';
import { UrineDrop } from './UrineDrop';

/** The decorative scale as a row of drops on white, with `activeColour` enlarged. */
export const ScaleStrip = memo(({ activeColour, hydrationTipsOn }) => (
  <View aria-hidden style={styles.strip}>
    <View style={styles.drops}>
      {URINE_SHADES.map(({ value }) => (
        <View key={value} style={styles.column}>
          <UrineDrop value={value} size={value === activeColour ? 38 : 24} />
        </View>
      ))}
    </View>
    <BandBrackets
      activeBand={getUrineShade(activeColour)?.band}
      hydrationTipsOn={hydrationTipsOn}
    />
  </View>
));

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
  drops: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
});
