/**
 * Receives the completed fraction, 0 to 1. The reader awaits the result, so a
 * promise that resolves in a later macrotask lets the UI render.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;

const BATCH_SIZE = 10_000;

export const ignoreProgress: ProgressCallback = () => Promise.resolve();

/** Maps the progress of one of `stepCount` equal steps onto the whole. */
export const scaleProgress =
  (
    onProgress: ProgressCallback,
    stepIndex: number,
    stepCount: number,
  ): ProgressCallback =>
  fraction =>
    onProgress((stepIndex + fraction) / stepCount);

export const forEachWithProgress = async <Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  visitItem: (item: Item, index: number) => void,
): Promise<void> => {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    batch.forEach((item, offset) => visitItem(item, start + offset));
    await onProgress((start + batch.length) / items.length);
  }
};
