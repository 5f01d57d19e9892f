import { useNavigation } from '@react-navigation/native';
import { usePlatform } from '../../context/PlatformContext';
import { resolveIslandSkin } from '../../services/extensions/islandSkin';
import { isItemLocked } from '../../services/shop/equippedItems';
import { useIsMember } from '../membership/useIsMember';
import { useChangeSettings, useSettings } from '../useSettings';

/** `selectSkin` opens Membership for a skin that is locked. */
export const useIslandSkin = () => {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const isMember = useIsMember();
  const { islandSkin } = useSettings();
  const changeSettings = useChangeSettings();
  const isSkinLocked = skin => isItemLocked(skin, isMember);

  const selectSkin = skin => {
    if (isSkinLocked(skin)) {
      navigation.navigate('Membership');
    } else {
      haptics.playSelection();
      changeSettings({ islandSkin: skin.id });
    }
  };

  return {
    activeSkin: resolveIslandSkin(islandSkin, isMember),
    isMember,
    isSkinLocked,
    selectSkin,
  };
};
