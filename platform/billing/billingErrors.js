export const createBillingError = (code, message) =>
  Object.assign(new Error(message), { code });

/** Returns a rejection handler that renames the codes in `codesByNativeCode`. */
export const createErrorMapper = codesByNativeCode => error => {
  const code = codesByNativeCode[error?.code];
  throw code ? createBillingError(code, error.message) : error;
};

/**
 * Returns the verified `items`. Throws when there are only unverified ones,
 * because a failed check does not show that the membership has ended.
 */
export const filterVerified = (items, isVerified) => {
  const verifiedItems = items.filter(isVerified);
  if (items.length > 0 && verifiedItems.length === 0) {
    throw createBillingError(
      'verification_failed',
      `None of ${items.length} purchases passed signature verification.`,
    );
  }
  return verifiedItems;
};
