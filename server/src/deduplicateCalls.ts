/** Lets concurrent calls with a JSON-equal argument share one call of `load`. */
export const deduplicateCalls = <Argument, Result>(
  load: (argument: Argument) => Promise<Result>,
): ((argument: Argument) => Promise<Result>) => {
  const pendingCalls = new Map<string, Promise<Result>>();
  return argument => {
    const key = JSON.stringify(argument);
    const call =
      pendingCalls.get(key) ??
      load(argument).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
};
