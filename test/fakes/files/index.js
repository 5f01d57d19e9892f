export const createFilesFakes = () => ({});
