import { listSessions } from '../../../repositories/visit/sessionRepository';
import { setTime } from '../../helpers/time';

/** Queues a command at `isoTime`, and leaves the clock there. */
export const queueCommand = (platform, isoTime, fields) => {
  setTime(isoTime);
  platform.commandQueue.appendCommand(fields);
};

export const readSessions = ({ database }) => listSessions(database);
