import { NativeHealthIOS } from '../specs/NativeHealthIOS';
import { createHealth } from './createHealth';

/** `health` is null on a phone without Apple Health. */
export const createHealthAdapters = () => ({
  health: NativeHealthIOS?.isAvailable() ? createHealth(NativeHealthIOS) : null,
});
