import { DEFAULT_APP_ICON, getAppIcon } from '../../constants/appIcons';
import { selectEntitlement } from '../membership/membershipSlice';
import { selectSettings } from '../settingsSlice';

/**
 * Returns the icon that the phone should show. It reverts only once the store
 * reports no entitlement: a cached one that has expired may have been renewed,
 * and each change shows an alert on iOS.
 */
export const selectActiveAppIcon = state =>
  selectEntitlement(state) === null
    ? DEFAULT_APP_ICON
    : getAppIcon(selectSettings(state).iconId);
