export const HealthControl = () => null;
