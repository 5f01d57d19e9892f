import { StyleSheet, View } from 'react-native';
import { ISLAND_SKINS } from '../../constants/islandSkins';
import { usePlatform } from '../../context/PlatformContext';
import { useIslandSkin } from '../../hooks/extensions/useIslandSkin';
import { useEquippedItems } from '../../hooks/shop/useEquippedItems';
import { spacing } from '../../theme';
import { SettingsSection } from '../settings/SettingsSection';
import { LockScreenPreview } from './ActivityPreview';
import { SkinOption } from './SkinOption';
import { TimerNotificationSection } from './TimerNotificationSection';

const SkinPicker = () => {
  const { companionId } = useEquippedItems();
  const { activeSkin, isMember, isSkinLocked, selectSkin } = useIslandSkin();
  const memberText = isMember ? '' : ' Skins with a crown are for members.';

  return (
    <SettingsSection
      title="Dynamic Island skin"
      footnote={`How the running timer looks in the Dynamic Island and on the Lock Screen.${memberText}`}
    >
      <View style={styles.content}>
        <LockScreenPreview skin={activeSkin} companionId={companionId} />
        <View role="radiogroup" aria-label="Timer skin" style={styles.options}>
          {ISLAND_SKINS.map(skin => (
            <SkinOption
              key={skin.id}
              skin={skin}
              companionId={companionId}
              isSelected={skin === activeSkin}
              isLocked={isSkinLocked(skin)}
              onPress={() => selectSkin(skin)}
            />
          ))}
        </View>
      </View>
    </SettingsSection>
  );
};

/** A phone without Live Activities shows its timer in a notification instead. */
export const IslandSkinSection = () =>
  usePlatform().systemSurfaces.hasLiveActivity ? (
    <SkinPicker />
  ) : (
    <TimerNotificationSection />
  );

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
