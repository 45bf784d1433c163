/** Returns the message of a caught value. */
export const getErrorMessage = (error: unknown): string => {
  // Node reports a refused dual-stack connection with an empty message.
  if (error instanceof AggregateError && error.message === '') {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
};
