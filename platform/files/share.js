import { Platform } from 'react-native';
import Share from 'react-native-share';

// Android reports a closed sheet and a receiving app that sets no activity
// result in the same way, so a missing success does not prove a dismissal.
const openShareSheet = async options => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  if (success) {
    return 'shared';
  }
  return Platform.OS === 'android' ? 'unknown' : 'dismissed';
};

/** Both methods resolve to 'shared', 'dismissed' or 'unknown'. */
export const share = {
  shareFile: ({ path, mimeType }) =>
    openShareSheet({ url: `file://${encodeURI(path)}`, type: mimeType }),
  shareText: message => openShareSheet({ message }),
};
