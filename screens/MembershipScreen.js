export const MembershipScreen = () => null;
