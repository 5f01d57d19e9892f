export const createReportsStandIns = () => ({});
