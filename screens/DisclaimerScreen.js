export const DisclaimerScreen = () => null;
