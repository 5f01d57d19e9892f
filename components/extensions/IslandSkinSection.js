import { StyleSheet, View } from 'react-native';
import { ISLAND_SKINS } from '../../constants/islandSkins';
import { usePlatform } from '../../context/PlatformContext';
import { useMemberSetting } from '../../hooks/membership/useMemberSetting';
import { useEquippedItems } from '../../hooks/shop/useEquippedItems';
import { useSetting } from '../../hooks/useSettings';
import { resolveIslandSkin } from '../../services/extensions/islandSkin';
import { spacing } from '../../theme';
import { SettingsSection } from '../settings/SettingsSection';
import { LockScreenPreview } from './ActivityPreview';
import { SkinOption } from './SkinOption';

export const IslandSkinSection = () => {
  const { systemSurfaces } = usePlatform();
  const { companionId } = useEquippedItems();
  const { isMember, isOptionLocked, selectOption } =
    useMemberSetting('islandSkin');
  const activeSkin = resolveIslandSkin(useSetting('islandSkin'), isMember);
  const memberText = isMember ? '' : ' Skins with a crown are for members.';

  return (
    systemSurfaces.hasLiveActivity && (
      <SettingsSection
        title="Dynamic Island skin"
        footnote={`How the running timer looks in the Dynamic Island and on the Lock Screen.${memberText}`}
      >
        <View style={styles.content}>
          <LockScreenPreview skin={activeSkin} companionId={companionId} />
          <View
            role="radiogroup"
            aria-label="Timer skin"
            style={styles.options}
          >
            {ISLAND_SKINS.map(skin => (
              <SkinOption
                key={skin.id}
                skin={skin}
                companionId={companionId}
                isSelected={skin === activeSkin}
                isLocked={isOptionLocked(skin)}
                onPress={() => selectOption(skin)}
              />
            ))}
          </View>
        </View>
      </SettingsSection>
    )
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
