export const WallBoard = () => null;
