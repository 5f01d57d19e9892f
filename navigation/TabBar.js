import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, fonts, spacing } from '../theme';

// iOS has no trait for the "tab" role. It reads buttons in a "tabbar" as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabButton = memo(({ route, icon, isSelected, navigation }) => {
  const color = isSelected ? 'textPrimary' : 'textOnPrimary';

  const selectTab = () => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <Touchable
      role={TAB_ROLE}
      label={route.name}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={25}
        color={color}
      />
      <AppText
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {route.name}
      </AppText>
    </Touchable>
  );
});

export const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View
    accessibilityRole={BAR_ROLE}
    style={[styles.bar, { paddingBottom: insets.bottom }]}
  >
    {state.routes.map((route, index) => (
      <TabButton
        key={route.key}
        route={route}
        icon={descriptors[route.key].options.icon}
        isSelected={index === state.index}
        navigation={navigation}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.xs + 2,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 52,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.textPrimary,
  },
  label: { fontSize: 12, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.bold },
});
