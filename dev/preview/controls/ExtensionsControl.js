export const ExtensionsControl = () => null;
