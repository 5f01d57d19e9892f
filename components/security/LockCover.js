export const LockCover = () => null;
