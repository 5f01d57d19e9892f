export const SocialSection = () => null;
