export const HealthSection = () => null;
