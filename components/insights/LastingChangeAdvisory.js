export const LastingChangeAdvisory = () => null;
