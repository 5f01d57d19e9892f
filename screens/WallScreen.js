export const WallScreen = () => null;
