import { secureStore } from './secureStore';

export const createSecurityAdapters = () => ({ secureStore });
