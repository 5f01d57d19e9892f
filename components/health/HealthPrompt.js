export const HealthPrompt = () => null;
