import {
  APP_ICONS,
  DEFAULT_APP_ICON,
  getAppIcon,
} from '../../constants/appIcons';
import { NativeAppIcon } from '../specs/NativeAppIcon';

const appIcon = {
  getIconId: async () => {
    const iconName = await NativeAppIcon.getIconName();
    const icon = APP_ICONS.find(({ nativeName }) => nativeName === iconName);
    return (icon ?? DEFAULT_APP_ICON).id;
  },
  /** On iOS this rejects unless the app is active, and the system shows an alert. */
  setIconId: iconId => NativeAppIcon.setIconName(getAppIcon(iconId).nativeName),
};

export const createAppIconAdapters = () => ({ appIcon });
