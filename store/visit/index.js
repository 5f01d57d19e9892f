import { sessionSlice } from './sessionSlice';
import { loadSessions } from './sessionThunks';
import { registerVisitListeners } from './visitThunks';

export const visitFeature = {
  slices: [sessionSlice],
  registerListeners: registerVisitListeners,
  loadState: loadSessions,
};
