export const createRemindersStandIns = () => ({});
