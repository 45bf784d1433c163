import type { Generated } from 'kysely';

import type { Account } from '@sonnensoll/core/account';

declare module '../database/database' {
  interface Tables {
    accounts: {
      uid: Generated<string>;
      provider: Account['provider'];
      /** The normalised e-mail address, or the `sub` claim of Apple's token. */
      subject: string;
      email: string | null;
      /** Apple's refresh token, kept only to revoke it at account deletion. */
      encryptedAppleToken: string | null;
    };
    sessions: {
      id: Generated<string>;
      tokenHash: Buffer;
      uid: string;
      expiresAt: Date;
    };
    signInRequests: {
      secretHash: Buffer;
      email: string;
      codeHash: Buffer;
      linkTokenHash: Buffer;
      expiresAt: Date;
    };
    appleNonces: { nonceHash: Buffer; expiresAt: Date };
    rateLimitCounters: { keyHash: Buffer; hitCount: number; expiresAt: Date };
  }
}
