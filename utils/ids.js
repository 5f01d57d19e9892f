import { v4 as createUuid } from 'uuid';

export const createId = () => createUuid();
