import type { Page } from '@playwright/test';

import {
  completeSignIn,
  createEmailAddress,
  enterRecoveryCode,
  saveRecoveryCode,
  signInFromSettings,
} from './support/accountActions';
import {
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test as singlePhoneTest } from './support/fixtures';
import {
  addManualSystem,
  enterMarchReadings,
  openSystemDetails,
} from './support/setupActions';

/** `newPhone` is a fresh install in a second browser profile. */
const test = singlePhoneTest.extend<{ newPhone: Page }>({
  newPhone: async ({ browser, stack }, provide) => {
    const newPhone = await browser.newPage();
    await newPhone.goto(stack.appUrl);
    await provide(newPhone);
    await newPhone.close();
  },
});

const toggleBackup = (page: Page) =>
  page.getByRole('switch', { name: 'Back up automatically' }).click();

const waitForBackup = (page: Page) =>
  getVisibleText(page, 'Everything is backed up').waitFor();

/** Starts on Settings, signed in. */
const enableBackup = async (page: Page) => {
  await pressButton(page, /^Backup/);
  await toggleBackup(page);
  await saveRecoveryCode(page);
  await waitForBackup(page);
};

test('acceptance 11: systems and readings reappear on a new phone', async ({
  page,
  newPhone,
  stack,
}) => {
  const email = createEmailAddress();
  await addManualSystem(page);
  await enterMarchReadings(page);
  await signInFromSettings(page, stack, email);
  await pressButton(page, /^Backup/);
  await toggleBackup(page);
  await auditScreen(page, 'recovery-code');
  const recoveryCode = await saveRecoveryCode(page);
  await waitForBackup(page);
  await auditScreen(page, 'backup');

  await pressButton(newPhone, 'I have a backup');
  await auditScreen(newPhone, 'restore-source');
  await pressButton(newPhone, /^In my account/);
  await completeSignIn(newPhone, stack, email);
  await enterRecoveryCode(newPhone, '0'.repeat(24));
  await getVisibleText(newPhone, 'This code does not match').waitFor();
  await auditScreen(newPhone, 'restore-code');
  await enterRecoveryCode(
    newPhone,
    recoveryCode.toLowerCase().replaceAll('-', ' '),
  );
  await getVisibleText(newPhone, 'Data for 2 days is added').waitFor();
  await auditScreen(newPhone, 'restore-preview');
  await pressButton(newPhone, 'Restore now');

  await openSystemDetails(newPhone, 'House');
  await pressButton(newPhone, /^Meter readings/);
  await expect(getVisibleText(newPhone, /12,[36]45\.6/)).toHaveCount(2);
});

test('a change is uploaded without any further action', async ({
  page,
  stack,
}) => {
  await page.clock.install();
  await loadDemoHome(page, 'Healthy house', 'none');
  await signInFromSettings(page, stack);
  await enableBackup(page);

  await page.evaluate(() => devControls.setPreferences({ co2KgPerKwh: 0.4 }));
  await getVisibleText(page, 'Changes are queued').waitFor();
  await page.clock.fastForward('02:00');

  await expect(getVisibleText(page, 'Everything is backed up')).toBeVisible();
});

test('a backup file moves the data without an account', async ({
  page,
  newPhone,
}) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup/);
  await pressButton(page, /^Save to a file/);
  const download = page.waitForEvent('download', file =>
    file.suggestedFilename().endsWith('.sonnensoll'),
  );
  const recoveryCode = await saveRecoveryCode(page);

  await pressButton(newPhone, 'I have a backup');
  const fileChooser = newPhone.waitForEvent('filechooser');
  await pressButton(newPhone, /^In a file/);
  await (await fileChooser).setFiles(await (await download).path());
  await enterRecoveryCode(newPhone, recoveryCode);
  await pressButton(newPhone, 'Restore now');

  await expect(
    getVisibleText(newPhone, 'produced in this month'),
  ).toBeVisible();
});

test('an owner without the code can discard the backup and start again', async ({
  page,
  newPhone,
  stack,
}) => {
  const email = createEmailAddress();
  for (const phone of [page, newPhone]) {
    await loadDemoHome(phone, 'Healthy house', 'none');
    await signInFromSettings(phone, stack, email);
  }
  await enableBackup(page);
  await pressButton(newPhone, /^Backup/);
  await getVisibleText(newPhone, 'Backup found').waitFor();
  await auditScreen(newPhone, 'backup-found');

  await pressButton(newPhone, /^Delete backup/);
  await pressButton(newPhone.getByRole('dialog'), 'Delete');
  await toggleBackup(newPhone);
  await saveRecoveryCode(newPhone);

  await expect(
    getVisibleText(newPhone, 'Everything is backed up'),
  ).toBeVisible();
});

test('a 401 signs out, and the Overview says that backup has stopped', async ({
  page,
  stack,
}) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await signInFromSettings(page, stack);
  await enableBackup(page);
  await stack.backend.database.deleteFrom('sessions').execute();

  await pressButton(page, 'Back up now');
  await pressButton(page, 'Back');
  await openTab(page, 'Overview');

  await expect(getVisibleText(page, 'Backup has stopped')).toBeVisible();
  await expect(getVisibleText(page, 'produced in this month')).toBeVisible();
});
