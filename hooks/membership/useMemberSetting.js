import { useNavigation } from '@react-navigation/native';
import { usePlatform } from '../../context/PlatformContext';
import { isItemLocked } from '../../services/shop/equippedItems';
import { useChangeSettings } from '../useSettings';
import { useIsMember } from './useIsMember';

/**
 * A setting whose options are `{id, memberOnly}`. `selectOption` saves the id as
 * `settingName`, or opens Membership for an option that is locked.
 */
export const useMemberSetting = settingName => {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const isMember = useIsMember();
  const changeSettings = useChangeSettings();
  const isOptionLocked = option => isItemLocked(option, isMember);

  const selectOption = option => {
    if (isOptionLocked(option)) {
      navigation.navigate('Membership');
    } else {
      haptics.playSelection();
      changeSettings({ [settingName]: option.id });
    }
  };

  return { isMember, isOptionLocked, selectOption };
};
