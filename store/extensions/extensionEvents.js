import { createAction } from '@reduxjs/toolkit';

/** Native code changed its snapshot for commands that have now been handled. */
export const snapshotInvalidated = createAction(
  'extensions/snapshotInvalidated',
);
