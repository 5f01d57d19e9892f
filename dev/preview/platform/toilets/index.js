export const createToiletsStandIns = () => ({});
