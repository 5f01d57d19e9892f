export const createRemindersFakes = () => ({});
