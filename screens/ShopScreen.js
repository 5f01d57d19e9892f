export const ShopScreen = () => null;
