import { StyleSheet, View } from 'react-native';
import { URINE_BANDS, URINE_SHADES } from '../../../constants/urineScale';
import { getBandLabel } from '../../../services/urine/readingText';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

/** Every shade with its number and name, grouped by band on a white card. */
export const ScaleTable = ({ hydrationTipsOn }) => (
  <Card isLight style={styles.card}>
    {URINE_BANDS.map(band => (
      <View key={band.id} style={styles.band}>
        <AppText variant="captionBold" color="primary" role="heading">
          {getBandLabel(band, hydrationTipsOn)}
        </AppText>
        {URINE_SHADES.filter(shade => shade.band === band).map(shade => (
          <View key={shade.value} accessible style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: shade.hex }]}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ color: shade.textColor }}
              >
                {shade.value}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="control" color="textOnLight">
                {shade.name}
              </AppText>
              {hydrationTipsOn && (
                <AppText variant="caption" color="textOnLightMuted">
                  {shade.tip}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  band: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: {
    width: '28%',
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.lightBorder,
  },
  text: { flex: 1 },
});
