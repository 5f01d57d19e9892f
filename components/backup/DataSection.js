export const DataSection = () => null;
