import { useMemo } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from './useToast';

/** Opens other apps, with an error toast when one cannot be opened. */
export const useExternalLinks = () => {
  const { linking } = usePlatform();
  const showToast = useToast();

  return useMemo(() => {
    const reportFailure = (request, message) =>
      request.catch(() => showToast({ tone: 'error', message }));

    return {
      openUrl: (
        url,
        failureMessage = `That page didn’t open. Try ${url} in a browser.`,
      ) => reportFailure(linking.openUrl(url), failureMessage),
      /** `openPage` defaults to opening this app's page of the system settings. */
      openSystemSettings: (openPage = linking.openSystemSettings) =>
        reportFailure(
          openPage(),
          'Settings didn’t open. Open it from your home screen.',
        ),
    };
  }, [linking, showToast]);
};
