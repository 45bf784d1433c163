/** Runs `callback` once the next frame is drawn. Animation callbacks run before it. */
export const runAfterFrame = (callback: () => void): void => {
  requestAnimationFrame(() => setTimeout(callback, 0));
};
