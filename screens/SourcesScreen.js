export const SourcesScreen = () => null;
