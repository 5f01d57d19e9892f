const MISSING_ZONE_CODES = ['zone_not_found', 'encryption_reset'];

/** `code` is a code of the CloudKit transport, 'copy_deleted' or 'cancelled'. */
export const createSyncError = code =>
  Object.assign(new Error(`Sync stopped with code "${code}".`), { code });

export const isZoneMissing = error => MISSING_ZONE_CODES.includes(error.code);

export const getProblemCode = error =>
  isZoneMissing(error) ? 'copy_deleted' : error.code;
