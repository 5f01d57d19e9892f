export const PreferencesSection = () => null;
