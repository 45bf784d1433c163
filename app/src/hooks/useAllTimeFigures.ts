import { startTransition, useEffect, useState } from 'react';

import type { AllTimeFigures } from '@/selectors/allTimeFigures';
import { loadAllTimeFigures } from '@/selectors/allTimeFigures';
import type { HistoryScope } from '@/selectors/historyYears';
import { runAfterFrame } from '@/utils/runAfterFrame';

import { useRuntime } from './useRuntime';
import { useToday } from './useToday';
import { useWasFocused } from './useWasFocused';

interface Outcome {
  selectionKey: string;
  figures?: AllTimeFigures;
  error?: unknown;
}

/**
 * Returns undefined until the selected systems' figures are first computed.
 * After a write, the previous figures stay until the new ones are ready.
 */
export const useAllTimeFigures = (
  scope: HistoryScope,
): AllTimeFigures | undefined => {
  const { runExclusive } = useRuntime();
  const today = useToday();
  const wasFocused = useWasFocused();
  const selectionKey = scope.systems.map(({ id }) => id).join();
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    if (!wasFocused) {
      return;
    }
    let isCurrent = true;
    const storeOutcome = (result: Omit<Outcome, 'selectionKey'>): void => {
      if (isCurrent) {
        startTransition(() => setOutcome({ selectionKey, ...result }));
      }
    };
    // One load runs at a time, and one that is outdated by its turn is skipped.
    const loadIfCurrent = async (): Promise<void> => {
      if (isCurrent) {
        storeOutcome({ figures: await loadAllTimeFigures(scope, today) });
      }
    };
    // The frame with the chosen year's bars comes first.
    runAfterFrame(() => {
      runExclusive('allTimeFigures', loadIfCurrent).catch((error: unknown) =>
        storeOutcome({ error }),
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [runExclusive, scope, today, selectionKey, wasFocused]);

  if (outcome?.error) {
    throw new Error('could not compute the all-time figures', {
      cause: outcome.error,
    });
  }
  return outcome?.selectionKey === selectionKey ? outcome.figures : undefined;
};
