export interface ExternalSource<Snapshot> {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => () => void;
}

export interface FocusSource {
  isFocused: () => boolean;
  addListener: (eventName: 'focus', listener: () => void) => () => void;
}

/** Returns a view of `source` that keeps its last snapshot while `screen` is unfocused. */
export const pauseWhileUnfocused = <Snapshot>(
  source: ExternalSource<Snapshot>,
  screen: FocusSource,
): ExternalSource<Snapshot> => {
  let snapshot = source.getSnapshot();
  return {
    getSnapshot: () => {
      const latest = source.getSnapshot();
      if (latest !== snapshot && screen.isFocused()) {
        snapshot = latest;
      }
      return snapshot;
    },
    subscribe: listener => {
      const unsubscribers = [
        source.subscribe(listener),
        screen.addListener('focus', listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
};
