export const BackupSuggestion = () => null;
