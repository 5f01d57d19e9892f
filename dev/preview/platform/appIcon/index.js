export const createAppIconStandIns = () => ({});
