export const createReportsFakes = () => ({});
