export interface ExternalSource<Snapshot> {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => () => void;
}

export interface FocusSource {
  isFocused: () => boolean;
  subscribeToFocus: (listener: () => void) => () => void;
}

export const CATCH_UP_DELAY_MS = 800;

/**
 * Returns a view of `source` that keeps its snapshot while `screen` is unfocused,
 * until the screen is focused or `source` has not changed for `CATCH_UP_DELAY_MS`.
 */
export const debounceWhileUnfocused = <Snapshot>(
  source: ExternalSource<Snapshot>,
  screen: FocusSource,
): ExternalSource<Snapshot> => {
  const listeners = new Set<() => void>();
  let snapshot = source.getSnapshot();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribers: (() => void)[] = [];

  const catchUp = (): void => {
    clearTimeout(timer);
    if (snapshot !== source.getSnapshot()) {
      snapshot = source.getSnapshot();
      listeners.forEach(listener => listener());
    }
  };
  const handleChange = (): void => {
    if (screen.isFocused()) {
      catchUp();
    } else {
      clearTimeout(timer);
      timer = setTimeout(catchUp, CATCH_UP_DELAY_MS);
    }
  };

  return {
    getSnapshot: () => snapshot,
    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) {
        unsubscribers = [
          source.subscribe(handleChange),
          screen.subscribeToFocus(catchUp),
        ];
        catchUp();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
          unsubscribers.forEach(unsubscribe => unsubscribe());
        }
      };
    },
  };
};
