export const createToiletsFakes = () => ({});
