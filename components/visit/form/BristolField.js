import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BRISTOL_GROUPS,
  BRISTOL_TYPES,
  getBristolType,
} from '../../../constants/bristol';
import { usePlatform } from '../../../context/PlatformContext';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { BRISTOL_TILE_COLOR, BristolDrawing } from '../../art/BristolDrawing';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/FieldError';
import { Icon } from '../../common/Icon';
import { SectionHeading } from '../../common/SectionHeading';
import { TextButton } from '../../common/TextButton';
import { Touchable } from '../../common/Touchable';
import { BristolGuide } from '../BristolGuide';

const TypeOption = memo(({ type, isSelected, onPress }) => (
  <Touchable
    role="radio"
    label={`Type ${type.value}, ${type.name}`}
    aria-checked={isSelected}
    onPress={() => onPress(type)}
    style={[styles.option, isSelected && styles.selectedOption]}
  >
    <View style={styles.tile}>
      <BristolDrawing type={type.value} size={56} />
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {isSelected ? (
          <Icon name="check-bold" size={13} />
        ) : (
          <AppText
            variant="captionBold"
            color="outline"
            allowFontScaling={false}
          >
            {type.value}
          </AppText>
        )}
      </View>
    </View>
    <AppText
      variant="micro"
      color={isSelected ? 'textPrimary' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {type.name}
    </AppText>
  </Touchable>
));

const describeType = value => {
  if (value === null) {
    return 'From hardest to softest. Choose the closest.';
  }
  const { name, group } = getBristolType(value);
  return `${value} · ${name}. ${BRISTOL_GROUPS[group].meaning}`;
};

export const BristolField = memo(({ value, error, onChange }) => {
  const { haptics } = usePlatform();
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  const selectType = useCallback(
    type => {
      haptics.playSelection();
      onChange(type.value);
    },
    [haptics, onChange],
  );

  return (
    <View style={styles.field}>
      <SectionHeading title="Stool shape">
        <TextButton
          title="Guide"
          label="Bristol guide"
          icon="information-outline"
          onPress={() => setIsGuideOpen(true)}
        />
      </SectionHeading>
      <View role="radiogroup" aria-label="Stool shape" style={styles.grid}>
        {BRISTOL_TYPES.map(type => (
          <TypeOption
            key={type.value}
            type={type}
            isSelected={type.value === value}
            onPress={selectType}
          />
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {describeType(value)}
        </AppText>
      )}
      {isGuideOpen && <BristolGuide onClose={() => setIsGuideOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
  },
  option: {
    width: '24.9%',
    gap: spacing.xs,
    padding: 3,
    borderRadius: radii.card + 1,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.link, backgroundColor: colors.primary },
  tile: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderRadius: radii.field,
    backgroundColor: BRISTOL_TILE_COLOR,
  },
  badge: {
    position: 'absolute',
    top: 2,
    left: 2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  selectedBadge: { backgroundColor: colors.primary },
});
