import { retireIdentity } from '../../repositories/social/identityRepository';
import { deleteRetiredProfiles } from '../../services/social/deleteRetiredProfiles';
import { openConnection } from '../../services/social/openConnection';
import { readSocialState } from '../../services/social/storedState';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { selectIsEnabled } from '../launchSlice';
import { selectSettings } from '../settingsSlice';
import { selectRunningSession } from '../visit/sessionSlice';
import { createConnectionHandlers } from './connectionHandlers';
import { runtimeRequested } from './runtimeMiddleware';
import { socialStateChanged } from './socialSlice';

export const loadSocialState = () => (dispatch, _, platform) => {
  dispatch(socialStateChanged(readSocialState(platform)));
};

/** Opens the connection, unless it is open or features are disabled. */
export const ensureConnection = () => (dispatch, getState, platform) => {
  const runtime = dispatch(runtimeRequested());
  const state = getState();
  const { presenceOn } = selectSettings(state);
  if (!runtime.connection && selectIsEnabled(state)) {
    runtime.connection = openConnection(platform, {
      resumedSession: presenceOn ? selectRunningSession(state) : null,
      handlers: createConnectionHandlers(dispatch, getState),
    });
  }
};

/** Retries whatever waits for the server. */
export const resumeSocial = () => dispatch => {
  const { connection, deletionTask } = dispatch(runtimeRequested());
  connection?.commands.synchronize();
  deletionTask?.trigger();
};

/**
 * The deletion task and the network subscription outlive a reset: a profile
 * must still be deleted while the app is back at onboarding.
 */
export const startSocial = () => (dispatch, _, platform) => {
  const runtime = dispatch(runtimeRequested());
  if (!runtime.deletionTask) {
    runtime.deletionTask = createRetryingTask(async () => {
      if (platform.http.isConfigured && platform.network.isOnline()) {
        await deleteRetiredProfiles(platform);
      }
    });
    platform.network.subscribe(
      isOnline => isOnline && dispatch(resumeSocial()),
    );
  }
  runtime.deletionTask.trigger();
};

/** Stops all traffic as this user, then starts to leave the server. */
export const leaveServer = () => async (dispatch, _, platform) => {
  const runtime = dispatch(runtimeRequested());
  const { connection } = runtime;
  runtime.connection = null;
  await connection?.close();
  await retireIdentity(platform.secureStore);
  runtime.deletionTask?.trigger();
};
