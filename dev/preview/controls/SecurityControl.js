export const SecurityControl = () => null;
