// Socket errors, then PostgreSQL's connection, capacity and shutdown errors.
const CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
// These errors of the pg driver have no code.
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect)|not queryable$/;

/** Tells a lost or refused database connection from a programming error. */
export const isConnectionError = (error: Error & { code?: string }): boolean =>
  CODE_PATTERN.test(error.code ?? '') || MESSAGE_PATTERN.test(error.message);
