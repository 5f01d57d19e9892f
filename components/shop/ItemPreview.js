import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';
import { colors, radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { RoomScene } from '../art/rooms/RoomScene';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';

/** The action moves under the text when less than this is left beside it. */
const MIN_TEXT_WIDTH = 112;
const SCENE_ASPECT_RATIO = 1.75;

const getButtonProps = (action, { name, priceRolls }) =>
  ({
    buy: {
      title: `Buy · ${formatInteger(priceRolls)}`,
      label: `Buy ${name} for ${formatCount(priceRolls, 'roll')}`,
    },
    equip: { title: 'Equip', label: `Equip ${name}` },
    remove: { title: 'Remove', label: `Remove ${name}`, variant: 'secondary' },
    join: { title: 'Join', label: 'Become a member', icon: 'crown' },
  }[action]);

const getCaption = (item, isJustBought) => {
  if (isJustBought) {
    return 'Yours to keep, and now in your bathroom.';
  }
  if (!item.isLocked) {
    return item.description;
  }
  return item.isOwned
    ? 'Still yours. Become a member again to use it.'
    : `Members can buy this for ${formatCount(item.priceRolls, 'roll')}.`;
};

/** The user's room with `item` tried on, and the action for that item. */
export const ItemPreview = ({
  item,
  previewedItems,
  action,
  error,
  isJustBought,
  onAction,
}) => {
  const isFocused = useDeferredFocus();
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Preview of your bathroom with ${item.name}`}
      >
        <RoomScene
          {...previewedItems}
          mood={isJustBought ? 'celebrating' : 'idle'}
          isAnimated={isFocused}
          estimatedSize={{ width, height: width / SCENE_ASPECT_RATIO }}
          style={styles.scene}
        />
      </View>
      <View style={styles.bar}>
        <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label" role="heading">
            {item.name}
          </AppText>
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {getCaption(item, isJustBought)}
            </AppText>
          )}
        </View>
        {action === 'none' ? (
          <View style={styles.equipped}>
            <Icon name="check-circle" size={18} color="link" />
            <AppText variant="captionBold" color="link">
              Equipped
            </AppText>
          </View>
        ) : (
          <Button
            size="small"
            onPress={onAction}
            style={styles.button}
            {...getButtonProps(action, item)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.scene,
    backgroundColor: colors.surface,
  },
  scene: { aspectRatio: SCENE_ASPECT_RATIO, borderRadius: 0 },
  // The minimum height fits a two-line caption, so selecting never moves the grid.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  equipped: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { minWidth: 96, paddingHorizontal: spacing.md },
});
