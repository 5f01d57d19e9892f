/** Lets pending touches and renders run between the steps of a long job. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));
