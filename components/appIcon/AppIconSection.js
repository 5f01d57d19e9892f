import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { APP_ICONS } from '../../constants/appIcons';
import { useMemberSetting } from '../../hooks/membership/useMemberSetting';
import { selectActiveAppIcon } from '../../store/appIcon/appIconSelectors';
import { spacing } from '../../theme';
import { SettingsSection } from '../settings/SettingsSection';
import { AppIconOption } from './AppIconOption';

export const AppIconSection = () => {
  const activeIcon = useSelector(selectActiveAppIcon);
  const { isMember, isOptionLocked, selectOption } = useMemberSetting('iconId');

  return (
    <SettingsSection
      title="App icon"
      footnote={
        isMember
          ? 'The icon goes back to Ply if your membership ends.'
          : 'Icons with a crown are for members.'
      }
    >
      <View role="radiogroup" aria-label="App icon" style={styles.options}>
        {APP_ICONS.map(icon => (
          <AppIconOption
            key={icon.id}
            icon={icon}
            isSelected={icon === activeIcon}
            isLocked={isOptionLocked(icon)}
            onPress={() => selectOption(icon)}
          />
        ))}
      </View>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
