export const RemindersControl = () => null;
