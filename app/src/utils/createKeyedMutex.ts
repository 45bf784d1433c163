/** Runs `operation` after all earlier operations with the same key have settled. */
export type RunExclusive = <Result>(
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

export const createKeyedMutex = (): RunExclusive => {
  const lastOperationByKey = new Map<string, Promise<unknown>>();
  return (key, operation) => {
    const previous = lastOperationByKey.get(key) ?? Promise.resolve();
    const result = previous.then(operation, operation);
    lastOperationByKey.set(key, result);
    return result;
  };
};
