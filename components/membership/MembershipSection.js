export const MembershipSection = () => null;
