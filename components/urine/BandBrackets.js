import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { URINE_BANDS } from '../../constants/urineScale';
import { getBandLabel } from '../../services/urine/readingText';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';

export const BAND_BRACKETS_HEIGHT = 30;

/** Labelled brackets under eight equal columns on white. `activeBand` is emphasised. */
export const BandBrackets = memo(({ activeBand, hydrationTipsOn, style }) => (
  <View aria-hidden style={[styles.row, style]}>
    {URINE_BANDS.map(band => {
      const isActive = band === activeBand;
      return (
        <View key={band.id} style={{ flex: band.maxValue - band.minValue + 1 }}>
          <View style={[styles.bracket, isActive && styles.activeBracket]} />
          <AppText
            variant={isActive ? 'captionBold' : 'caption'}
            color={isActive ? 'primary' : 'textOnLightMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {getBandLabel(band, hydrationTipsOn)}
          </AppText>
        </View>
      );
    })}
  </View>
));

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    height: BAND_BRACKETS_HEIGHT,
    pointerEvents: 'none',
  },
  bracket: {
    height: 7,
    marginHorizontal: 5,
    marginBottom: 1,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    borderColor: colors.lightBorder,
  },
  activeBracket: { borderColor: colors.primary },
  label: { fontSize: 12 },
});
