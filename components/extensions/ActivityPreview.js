import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCompanionName } from '../../constants/companions';
import { radii, spacing } from '../../theme';
import { Companion } from '../art/companions/Companion';
import { AppText } from '../common/AppText';
import { SkinBackdrop } from './SkinBackdrop';

const SAMPLE_TIME = '2:41';
const ISLAND_COLOR = '#000000';

// These are pictures of system surfaces, so their text does not scale.
const PreviewText = props => (
  <AppText allowFontScaling={false} numberOfLines={1} {...props} />
);

/** The Live Activity as the Lock Screen shows it. */
export const LockScreenPreview = memo(({ skin, companionId }) => (
  <View
    accessible
    role="img"
    aria-label={`Lock Screen timer in the ${skin.name} skin`}
    style={styles.banner}
  >
    <SkinBackdrop skin={skin} />
    <Companion companionId={companionId} mood="sitting" size={64} />
    <View style={styles.bannerText}>
      <PreviewText variant="caption">
        With {getCompanionName(companionId)}
      </PreviewText>
      <PreviewText variant="figure" style={{ color: skin.accentColor }}>
        {SAMPLE_TIME}
      </PreviewText>
    </View>
    <View style={[styles.finish, { backgroundColor: skin.accentColor }]}>
      <PreviewText variant="captionBold" color="textOnLight">
        Finish
      </PreviewText>
    </View>
  </View>
));

/** The compact Dynamic Island, over the skin's backdrop. */
export const IslandPreview = memo(({ skin, companionId }) => (
  <View aria-hidden style={styles.tile}>
    <SkinBackdrop skin={skin} />
    <View style={[styles.island, { borderColor: skin.accentColor }]}>
      <Companion companionId={companionId} size={26} />
      <PreviewText variant="captionBold" style={{ color: skin.accentColor }}>
        {SAMPLE_TIME}
      </PreviewText>
    </View>
  </View>
));

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.header,
    overflow: 'hidden',
  },
  bannerText: { flex: 1 },
  finish: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.pill,
  },
  tile: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  island: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: ISLAND_COLOR,
  },
});
