import type { Page } from '@playwright/test';

import {
  completeSignIn,
  createEmailAddress,
  requestSignInMail,
  signInFromSettings,
} from './support/accountActions';
import {
  fillField,
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const openSignInFromWelcome = async (page: Page) => {
  await pressButton(page, 'I have a backup');
  await pressButton(page, /^In my account/);
};

test('a wrong code is explained, and the right one still signs in', async ({
  page,
  stack,
}) => {
  await openSignInFromWelcome(page);
  await auditScreen(page, 'sign-in');
  const { code } = await requestSignInMail(page, stack, createEmailAddress());

  await fillField(
    page,
    'Six-digit code',
    code === '000000' ? '111111' : '000000',
  );
  await expect(getVisibleText(page, 'That code is not right')).toBeVisible();
  await auditScreen(page, 'sign-in-code');
  await fillField(page, 'Six-digit code', code!);

  await expect(
    getVisibleText(page, 'This account has no backup'),
  ).toBeVisible();
});

test('the link in the mail signs in after a cold start', async ({
  page,
  stack,
}) => {
  await openSignInFromWelcome(page);
  const { link } = await requestSignInMail(page, stack, createEmailAddress());

  await page.goto('about:blank');
  await page.goto(stack.appUrl + new URL(link!).hash);

  await expect(getVisibleText(page, 'You are signed in')).toBeVisible();
});

test('buying Premium asks for sign-in and then continues', async ({
  page,
  stack,
}) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await openTab(page, 'Flow');

  await pressButton(page, 'Subscribe to Premium');
  await completeSignIn(page, stack);

  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'Premium · trial until')).toBeVisible();
});

test('leaving the sign-in buys nothing', async ({ page, stack }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await openTab(page, 'Flow');
  await pressButton(page, 'Subscribe to Plus');

  await pressButton(page, 'Back');
  await signInFromSettings(page, stack);

  await openTab(page, 'Flow');
  await expect(
    page.getByRole('button', { name: 'Subscribe to Plus' }),
  ).toBeVisible();
});

test('deleting an Apple account revokes its grant', async ({ page, stack }) => {
  const { activeRefreshTokens } = stack.backend.accounts.apple;
  await openSignInFromWelcome(page);
  await pressButton(page, /^Sign in with Apple/);
  await pressButton(page, /^Account/);
  await auditScreen(page, 'account');
  expect(activeRefreshTokens.size).toBe(1);

  await pressButton(page, /^Delete account/);
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  expect(activeRefreshTokens.size).toBe(0);
});
