import { appLock } from './appLock';
import { secureStore } from './secureStore';

export const createSecurityAdapters = () => ({ appLock, secureStore });
