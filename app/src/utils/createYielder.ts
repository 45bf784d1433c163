import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 20;

/**
 * Returns a function for a long loop to await on each iteration. It yields to
 * the event loop once the loop has run for `TIME_SLICE_MS`.
 */
export const createYielder = (): (() => Promise<void>) => {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  };
};
