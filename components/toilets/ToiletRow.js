import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormatter } from '../../hooks/toilets/useDistanceFormatter';
import {
  formatWalkingTime,
  getToiletFacts,
  getToiletName,
} from '../../services/toilets/toiletText';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** `isFromUser` is false when `toilet.distance` is from the search centre. */
export const ToiletRow = memo(
  ({ toilet, isFromUser, isSelected, onPress, onDirections }) => {
    const formatDistance = useDistanceFormatter();
    const name = getToiletName(toilet);
    const distanceText = formatDistance(toilet.distance);
    const proximityText = isFromUser
      ? [distanceText, formatWalkingTime(toilet.distance)]
          .filter(Boolean)
          .join(' · ')
      : `${distanceText} from the search centre`;
    const facts = getToiletFacts(toilet);

    return (
      <View style={[styles.row, isSelected && styles.selectedRow]}>
        <Touchable
          label={[name, proximityText, ...facts.map(fact => fact.text)].join(
            ', ',
          )}
          onPress={() => onPress(toilet)}
          style={styles.details}
        >
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {proximityText}
          </AppText>
          {facts.length > 0 && (
            <View style={styles.facts}>
              {facts.map(({ icon, text, color }) => (
                <View key={icon} style={styles.fact}>
                  <Icon name={icon} size={15} color={color} />
                  <AppText
                    variant="caption"
                    color={color}
                    style={styles.factText}
                  >
                    {text}
                  </AppText>
                </View>
              ))}
            </View>
          )}
        </Touchable>
        <IconButton
          icon="directions"
          color="textOnLight"
          label={`Directions to ${name}, ${distanceText}`}
          onPress={() => onDirections(toilet)}
          style={styles.directionsButton}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedRow: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  details: { flex: 1, padding: spacing.md },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: spacing.xs + 2,
  },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  factText: { flexShrink: 1 },
  directionsButton: { backgroundColor: colors.accent },
});
