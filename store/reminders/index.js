import { registerReminderListeners } from './reminderListeners';
import { remindersSlice } from './remindersSlice';

export const remindersFeature = {
  slices: [remindersSlice],
  registerListeners: registerReminderListeners,
};
