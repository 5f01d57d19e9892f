import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { isItemLocked } from '../../services/shop/equippedItems';
import { selectActiveAppIcon } from '../../store/appIcon/appIconSelectors';
import { useIsMember } from '../membership/useIsMember';
import { useChangeSettings } from '../useSettings';

/** `selectIcon` opens Membership for an icon that is locked. */
export const useAppIcon = () => {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const isMember = useIsMember();
  const activeIcon = useSelector(selectActiveAppIcon);
  const changeSettings = useChangeSettings();
  const isIconLocked = icon => isItemLocked(icon, isMember);

  const selectIcon = icon => {
    if (isIconLocked(icon)) {
      navigation.navigate('Membership');
      return;
    }
    haptics.playSelection();
    changeSettings({ iconId: icon.id });
  };

  return { activeIcon, isMember, isIconLocked, selectIcon };
};
