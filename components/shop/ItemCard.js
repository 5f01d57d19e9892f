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

const CardContent = memo(({ item }) => {
  const ownership = getOwnership(item);
  return (
    <>
      <ItemArt itemId={item.id} type={item.type} />
      {item.memberOnly && <MemberBadge style={styles.badge} />}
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
    </>
  );
});

export const ItemCard = ({ item, isSelected, onPress }) => {
  const labelParts = [
    item.name,
    getOwnership(item)?.text ?? formatCount(item.priceRolls, 'roll'),
    item.memberOnly && 'members only',
  ];

  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <CardContent item={item} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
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
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  details: { gap: 2, padding: spacing.sm, paddingBottom: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
