export const SocialControl = () => null;
