export const PresenceCount = () => null;
