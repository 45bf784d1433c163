import type { Account, AccountDeletion } from '@sonnensoll/core/account';

import type { AccountContext } from './accountContext';
import { decryptToken } from './secrets';

/** Returns whether Apple confirmed the revocation. */
const revokeAppleGrant = async (
  { database, appleClient, accountSecret, logger }: AccountContext,
  uid: string,
): Promise<boolean> => {
  const row = await database
    .selectFrom('accounts')
    .select('encryptedAppleToken')
    .where('uid', '=', uid)
    .executeTakeFirst();
  if (!row?.encryptedAppleToken) {
    return false;
  }
  try {
    await appleClient.revokeRefreshToken(
      await decryptToken(row.encryptedAppleToken, accountSecret),
    );
    return true;
  } catch (error) {
    logger.warn(`Apple token revocation failed: ${String(error)}`);
    return false;
  }
};

/** Foreign keys cascade to the backup, the sessions and their push tokens. */
export const deleteAccount = async (
  context: AccountContext,
  { uid, email, provider }: Account,
): Promise<AccountDeletion> => {
  const { database } = context;
  // Revoke first: if the process dies in between, a retry still has the token.
  const requiresManualAppleRevocation =
    provider === 'apple' && !(await revokeAppleGrant(context, uid));
  if (provider === 'email') {
    await database
      .deleteFrom('signInRequests')
      .where('email', '=', email)
      .execute();
  }
  await database.deleteFrom('accounts').where('uid', '=', uid).execute();
  return { requiresManualAppleRevocation };
};
