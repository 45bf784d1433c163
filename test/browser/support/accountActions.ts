import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { InboxMessage } from '@sonnensoll/dev/server/mail/smtpInbox';

import type { TestStack } from '../../support/testStack';
import { fillField, getVisibleText, openTab, pressButton } from './actions';

/** Tests share a server, and so its limit of mails per address. */
export const createEmailAddress = (): string =>
  `owner-${randomUUID().slice(0, 8)}@example.org`;

/** Starts on the sign-in screen. */
export const requestSignInMail = async (
  page: Page,
  { backend }: TestStack,
  email: string,
): Promise<InboxMessage> => {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send link and code');
  await getVisibleText(page, 'Check your inbox').waitFor();
  const [message] = backend.accounts.inbox.listMessages(email);
  if (!message) {
    throw new Error(`the inbox has no message for "${email}"`);
  }
  return message;
};

/** Starts on the sign-in screen, and ends once that has closed. */
export const completeSignIn = async (
  page: Page,
  stack: TestStack,
  email = createEmailAddress(),
): Promise<void> => {
  const { code } = await requestSignInMail(page, stack, email);
  await fillField(page, 'Six-digit code', code ?? '');
  await getVisibleText(page, 'Check your inbox').waitFor({ state: 'hidden' });
};

/** Starts on any tab, and ends on Settings. */
export const signInFromSettings = async (
  page: Page,
  stack: TestStack,
  email?: string,
): Promise<void> => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sign in/);
  await completeSignIn(page, stack, email);
};

/** Saves and confirms the code in the open dialog, and returns it. */
export const saveRecoveryCode = async (page: Page): Promise<string> => {
  const dialog = page.getByRole('dialog', { name: 'Your recovery code' });
  const download = page.waitForEvent('download');
  await pressButton(dialog, 'Save');
  const fileText = await readFile(await (await download).path(), 'utf8');
  await dialog.getByRole('switch', { name: 'I have saved the code' }).click();
  await pressButton(dialog, 'Next');
  return /^[\w-]{29}$/m.exec(fileText)?.[0] ?? '';
};

export const enterRecoveryCode = async (
  page: Page,
  recoveryCode: string,
): Promise<void> => {
  await fillField(page, 'Recovery code', recoveryCode);
  await pressButton(page, 'Open backup');
};
