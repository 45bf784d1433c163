import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import { z } from 'zod';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mail extends MailContent {
  to: string;
}

export interface Mailer {
  /** Resolves once the SMTP server accepts `mail`. Errors are safe to log. */
  sendMail: (mail: Mail) => Promise<void>;
}

interface SmtpMailerOptions {
  /** Query parameters are nodemailer's SMTP options. */
  smtpUrl: string;
  senderAddress: string;
  timeoutMs?: number;
}

export class RecipientRejectedError extends Error {}

const DEFAULT_TIMEOUT_MS = 10_000;
const MIN_PERMANENT_FAILURE_CODE = 500;

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

/** Drops the SMTP response text, which may quote the recipient or the mail. */
const redactSmtpError = (error: unknown): Error => {
  const details = smtpErrorSchema.parse(error);
  const { command, responseCode = 0 } = details;
  if (command === 'RCPT TO' && responseCode >= MIN_PERMANENT_FAILURE_CODE) {
    return new RecipientRejectedError(
      `the SMTP server rejected the recipient with status ${responseCode}`,
    );
  }
  return new Error(`SMTP error ${JSON.stringify(details)}`);
};

export const createSmtpMailer = ({
  smtpUrl,
  senderAddress,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer => {
  const connectionUrl = new URL(smtpUrl);
  connectionUrl.search = new URLSearchParams({
    requireTLS: 'true',
    connectionTimeout: String(timeoutMs),
    greetingTimeout: String(timeoutMs),
    socketTimeout: String(timeoutMs),
    ...Object.fromEntries(connectionUrl.searchParams),
  }).toString();
  const transport = createTransport(connectionUrl.href);

  const deliverMail = async (mail: Mail): Promise<void> => {
    try {
      await transport.sendMail({
        ...mail,
        from: { name: 'Sonnensoll', address: senderAddress },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    } catch (error) {
      throw redactSmtpError(error);
    }
  };

  return {
    // nodemailer's timeouts cover only inactivity, not the whole exchange.
    sendMail: mail => pTimeout(deliverMail(mail), { milliseconds: timeoutMs }),
  };
};
