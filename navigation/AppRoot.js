import { HealthPrompt } from '../components/health/HealthPrompt';
import { ToastHost } from '../components/layout/ToastHost';
import { LockCover } from '../components/security/LockCover';
import { LogVisitSheet } from '../components/visit/LogVisitSheet';
import { OpenModalProvider } from '../context/OpenModalContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { RootNavigator } from './RootNavigator';

/** Shows the app once its storage is open, or the recovery screen. */
export const AppRoot = () => {
  const { status, errorMessage, retryLaunch } = useAppLifecycle();

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <RecoveryScreen message={errorMessage} onRetry={retryLaunch} />;
  }
  return (
    <OpenModalProvider>
      <RootNavigator />
      <LogVisitSheet />
      <HealthPrompt />
      <ToastHost />
      <LockCover />
    </OpenModalProvider>
  );
};
