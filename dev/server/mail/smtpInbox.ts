import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { ParsedMail } from 'mailparser';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code and link, as found in `text`. */
  code: string | null;
  link: string | null;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Returns the messages for `recipient` (default: all), newest first. */
  listMessages: (recipient?: string) => InboxMessage[];
  close: () => Promise<void>;
}

const toInboxMessage = (
  recipient: string,
  { subject = '', text = '', html }: ParsedMail,
): InboxMessage => ({
  to: recipient,
  subject,
  text,
  html: html || '',
  code: /^\d{6}$/m.exec(text)?.[0] ?? null,
  link: /^https?:\S+$/m.exec(text)?.[0] ?? null,
});

/** Starts an SMTP server on loopback that keeps every message in memory. */
export const startSmtpInbox = async (): Promise<SmtpInbox> => {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          messages.unshift(toInboxMessage(address, mail));
        }
        done();
      }, done);
    },
  });
  smtpServer.on('error', error => console.warn('SMTP inbox:', error));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    smtpUrl: `smtp://127.0.0.1:${port}?requireTLS=false`,
    listMessages: recipient =>
      messages.filter(({ to }) => recipient === undefined || to === recipient),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
