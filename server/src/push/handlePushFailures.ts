import type { PushReceipt, PushTicket } from './pushClient';
import type { PushJobContext } from './pushJobContext';

/** Deletes unregistered tokens, and logs other error codes without the token. */
export const handlePushFailures = async (
  { database, logger }: PushJobContext,
  resultsByToken: Map<string, PushTicket | PushReceipt>,
): Promise<void> => {
  const unregisteredTokens: string[] = [];
  const errorCodes = new Set<string>();
  for (const [token, result] of resultsByToken) {
    if (result.status === 'ok') {
      continue;
    }
    const errorCode = result.details?.error ?? 'unknown';
    if (errorCode === 'DeviceNotRegistered') {
      unregisteredTokens.push(token);
    } else {
      errorCodes.add(errorCode);
    }
  }
  if (errorCodes.size > 0) {
    logger.warn({ errorCodes: [...errorCodes] }, 'push messages failed');
  }
  if (unregisteredTokens.length > 0) {
    await database
      .deleteFrom('pushTokens')
      .where('token', 'in', unregisteredTokens)
      .execute();
  }
};
