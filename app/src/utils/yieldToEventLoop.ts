/** Lets rendering and touches through between the steps of a long computation. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));
