export const SYSTEM_SETTINGS_URL = 'app-settings:';

export const createFakeLinking = () => {
  const openedUrls = [];
  const openUrl = async url => {
    openedUrls.push(url);
  };
  return {
    openUrl,
    openSystemSettings: () => openUrl(SYSTEM_SETTINGS_URL),
    openedUrls,
  };
};
