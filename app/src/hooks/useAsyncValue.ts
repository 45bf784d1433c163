import { useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  value?: Value;
  error?: unknown;
  isLoading: boolean;
  reload: () => void;
}

interface Outcome<Value> {
  load: () => Promise<Value>;
  attemptIndex: number;
  value?: Value;
  error?: unknown;
}

/** Calls `load` on mount and whenever its identity changes. */
export const useAsyncValue = <Value>(
  load: () => Promise<Value>,
): AsyncValue<Value> => {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let isCurrent = true;
    const settle = (result: Pick<Outcome<Value>, 'value' | 'error'>): void => {
      if (isCurrent) {
        setOutcome({ load, attemptIndex, ...result });
      }
    };
    load().then(
      value => settle({ value }),
      (error: unknown) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptIndex]);

  const currentOutcome =
    outcome?.load === load && outcome.attemptIndex === attemptIndex
      ? outcome
      : undefined;
  return {
    value: currentOutcome?.value,
    error: currentOutcome?.error,
    isLoading: currentOutcome === undefined,
    reload: () => setAttemptIndex(attemptIndex + 1),
  };
};
