import { remindersSlice } from './remindersSlice';

export const remindersFeature = { slices: [remindersSlice] };
