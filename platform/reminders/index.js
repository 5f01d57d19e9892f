export const createRemindersAdapters = () => ({});
