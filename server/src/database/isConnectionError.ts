// During a restart, a Unix socket's file or a container's host name can be gone.
const SYSCALL_PATTERN = /^(connect|getaddrinfo)$/;
// Socket errors, then PostgreSQL's connection, capacity and shutdown errors.
const CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENETUNREACH|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
// These errors of the pg driver have no code.
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect)|not queryable$/;

/** Tells a lost or refused database connection from a programming error. */
export const isConnectionError = (error: NodeJS.ErrnoException): boolean =>
  SYSCALL_PATTERN.test(error.syscall ?? '') ||
  CODE_PATTERN.test(error.code ?? '') ||
  MESSAGE_PATTERN.test(error.message);
