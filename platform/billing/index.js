import { Platform } from 'react-native';
import { playLicenseKey } from '../../release.config.json';
import { linking } from '../linking';
import { NativePlayBillingAndroid } from '../specs/NativePlayBillingAndroid';
import { NativeStoreKitIOS } from '../specs/NativeStoreKitIOS';
import { createPlayBilling } from './createPlayBilling';
import { createStoreKitBilling } from './createStoreKitBilling';

/** services/membership/membershipService.js documents the `Billing` interface. */
export const createBillingAdapters = () => ({
  billing:
    Platform.OS === 'ios'
      ? createStoreKitBilling(NativeStoreKitIOS)
      : createPlayBilling({
          play: NativePlayBillingAndroid,
          licenseKey: playLicenseKey,
          openUrl: linking.openUrl,
        }),
});
