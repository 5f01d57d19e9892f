export const ToiletsControl = () => null;
