export const createExtensionsFakes = () => ({});
