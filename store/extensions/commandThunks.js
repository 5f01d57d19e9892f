import { COMMAND_TYPES } from '../../constants/extensions';
import {
  canFinishSession,
  createCommandPlatform,
  createLogRequest,
  isCommandApplied,
  markCommandApplied,
  parseCommand,
} from '../../services/extensions/commands';
import { selectRunningSession } from '../visit/sessionSlice';
import {
  finishExpiredSession,
  finishSession,
  startSession,
} from '../visit/sessionThunks';
import { saveVisit } from '../visit/visitThunks';

const applyCommand = command => async (dispatch, getState, platform) => {
  const { type, commandId, occurredAt } = command;
  const commandPlatform = createCommandPlatform(platform, command);
  const runThunk = thunk => thunk(dispatch, getState, commandPlatform);

  if (type === COMMAND_TYPES.start) {
    await dispatch(finishExpiredSession(occurredAt));
    await runThunk(startSession({ id: commandId, startedAt: occurredAt }));
  } else if (type === COMMAND_TYPES.log) {
    await runThunk(
      saveVisit(createLogRequest(commandPlatform.locale, command)),
    );
  } else {
    const session = selectRunningSession(getState());
    await (session && canFinishSession(command, session)
      ? runThunk(finishSession(occurredAt))
      : markCommandApplied(platform, command));
  }
};

/**
 * Applies and removes each queued command, oldest first, and resolves to their
 * number. A storage failure rejects and leaves the rest queued. Calls must not
 * overlap.
 */
export const drainCommandQueue = () => async (dispatch, _, platform) => {
  const entries = await platform.commandQueue.listEntries();
  for (const { key, json } of entries) {
    const command = parseCommand(json);
    if (command && !(await isCommandApplied(platform, command))) {
      await dispatch(applyCommand(command));
    }
    await platform.commandQueue.removeEntry(key);
  }
  return entries.length;
};
