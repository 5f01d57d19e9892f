export const ResetSection = () => null;
