/** No Health, so that its prompt covers no screen. Tests opt in with `createFakeHealth`. */
export const createHealthFakes = () => ({ health: null });
