export const ToiletsNearbyScreen = () => null;
