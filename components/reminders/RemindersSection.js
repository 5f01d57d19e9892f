export const RemindersSection = () => null;
