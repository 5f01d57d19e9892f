export const AppIconSection = () => null;
