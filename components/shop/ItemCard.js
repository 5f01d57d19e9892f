import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { RollIcon } from '../art/RollIcon';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MemberBadge } from '../membership/MemberBadge';
import { ItemArt } from './ItemArt';

const getOwnership = ({ isEquipped, isOwned, isLocked }) => {
  if (isEquipped) {
    return { text: 'Equipped', icon: 'check-circle', color: 'link' };
  }
  return isOwned
    ? {
        text: 'Owned',
        icon: isLocked ? 'lock' : 'check',
        color: 'textSecondary',
      }
    : null;
};

/** Takes the item's fields as props, so that it re-renders only when its own status changes. */
export const ItemCard = memo(({ isSelected, onSelect, ...item }) => {
  const ownership = getOwnership(item);
  const labelParts = [
    item.name,
    ownership?.text ?? formatCount(item.priceRolls, 'roll'),
    item.memberOnly && 'members only',
  ];

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        label={labelParts.filter(Boolean).join(', ')}
        aria-checked={isSelected}
        onPress={() => onSelect(item.id)}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View>
          <ItemArt itemId={item.id} type={item.type} />
          {item.memberOnly && <MemberBadge style={styles.badge} />}
        </View>
        <View style={styles.details}>
          <AppText variant="label" maxFontSizeMultiplier={1.5}>
            {item.name}
          </AppText>
          <View style={styles.status}>
            {ownership ? (
              <Icon name={ownership.icon} size={18} color={ownership.color} />
            ) : (
              <RollIcon size={18} />
            )}
            <AppText
              variant="captionBold"
              color={ownership?.color}
              maxFontSizeMultiplier={1.5}
            >
              {ownership?.text ?? formatInteger(item.priceRolls)}
            </AppText>
          </View>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', width: '50%', padding: spacing.md / 2 },
  card: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  badge: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
  details: { gap: 2, padding: spacing.sm, paddingBottom: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
