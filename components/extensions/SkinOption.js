import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { IslandPreview } from './ActivityPreview';

export const SkinOption = ({
  skin,
  companionId,
  isSelected,
  isLocked,
  onPress,
}) => (
  <Touchable
    role="radio"
    label={`${skin.name} skin${isLocked ? ', members only' : ''}`}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.option, isSelected && styles.selectedOption]}
  >
    <IslandPreview skin={skin} companionId={companionId} />
    <View style={styles.caption}>
      <AppText
        variant="captionBold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {skin.name}
      </AppText>
      {isSelected && <Icon name="check-circle" size={16} color="link" />}
      {isLocked && <Icon name="crown" size={16} color="warning" />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  name: { flex: 1 },
});
