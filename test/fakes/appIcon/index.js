import { createFakeAppIcon } from './createFakeAppIcon';

export const createAppIconFakes = () => ({ appIcon: createFakeAppIcon() });
