export const AboutSection = () => null;
