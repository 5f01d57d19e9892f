/** Returns an error in the shape with which a native module rejects. */
export const createNativeError = (code, userInfo = {}) =>
  Object.assign(new Error(`Simulated native error "${code}".`), {
    code,
    userInfo,
  });
