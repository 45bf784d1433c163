import type { FastifyPluginAsync } from 'fastify';

import type { AccountDependencies } from '@sonnensoll/server/accounts/accountSettings';
import { createAppleClient } from '@sonnensoll/server/accounts/appleClient';
import { createSmtpMailer } from '@sonnensoll/server/mail/mailer';
import { createPushClient } from '@sonnensoll/server/push/pushClient';
import type { WakeUpJobOptions } from '@sonnensoll/server/push/wakeUpJob';

import { appleRoutes } from './apple/appleRoutes';
import type { AppleStandIn } from './apple/appleStandIn';
import { startAppleStandIn } from './apple/appleStandIn';
import { inboxRoutes } from './mail/inboxRoutes';
import type { SmtpInbox } from './mail/smtpInbox';
import { startSmtpInbox } from './mail/smtpInbox';
import { pushRoutes } from './push/pushRoutes';
import type { PushStandIn } from './push/pushStandIn';
import { startPushStandIn } from './push/pushStandIn';

interface AccountStandInOptions {
  /** Returns the dev backend's origin. First called when a mail is sent. */
  getPublicUrl: () => string;
  getNowMs?: () => number;
}

export interface AccountStandIns {
  /** The production clients, pointed at the stand-ins. */
  dependencies: AccountDependencies;
  /** The `/dev/…` routes. The options configure `POST /dev/push/run`. */
  devRoutes: FastifyPluginAsync<
    Pick<WakeUpJobOptions, 'database' | 'beforeWakeUp'>
  >;
  inbox: SmtpInbox;
  apple: AppleStandIn;
  push: PushStandIn;
  close: () => Promise<void>;
}

/** Starts loopback stand-ins for SMTP, Sign in with Apple and Expo push. */
export const startAccountStandIns = async ({
  getPublicUrl,
  getNowMs = Date.now,
}: AccountStandInOptions): Promise<AccountStandIns> => {
  const [inbox, apple, push] = await Promise.all([
    startSmtpInbox(),
    startAppleStandIn(getNowMs),
    startPushStandIn(),
  ]);
  const pushClient = createPushClient({ baseUrl: push.baseUrl });

  return {
    dependencies: {
      getPublicUrl,
      accountSecret: 'development-only-account-secret',
      mailer: createSmtpMailer({
        smtpUrl: inbox.smtpUrl,
        senderAddress: 'anmeldung@sonnensoll.test',
      }),
      appleClient: createAppleClient(apple.clientOptions),
      pushClient,
    },
    devRoutes: async (app, options) => {
      await app.register(inboxRoutes, { inbox });
      await app.register(appleRoutes, { apple });
      await app.register(pushRoutes, {
        push,
        jobOptions: { ...options, pushClient, getNowMs, logger: app.log },
      });
    },
    inbox,
    apple,
    push,
    close: async () => {
      await Promise.all([inbox.close(), apple.close(), push.close()]);
    },
  };
};
