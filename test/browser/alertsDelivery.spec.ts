import {
  getVisibleText,
  openTab,
  pressButton,
  setTier,
  setTime,
} from './support/actions';
import {
  allowNotifications,
  getNotifications,
  openSunnyHome,
} from './support/alertActions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { clearFaults, setFault } from './support/inverterActions';
import { openInverterHome } from './support/openStoredHome';

test.use({ opensApp: false });
test.afterEach(({ stack }) => clearFaults(stack));

test('a refused permission is explained until the settings allow it', async ({
  page,
  stack,
}) => {
  await openSunnyHome(page, stack, { day: 10, tier: 'plus' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications/);
  // Playwright dismisses the prompt.
  await pressButton(page, /^Allow notifications/);
  await expect(getVisibleText(page, 'Notifications are blocked')).toBeVisible();
  await auditScreen(page, 'notification-settings');

  await pressButton(page, /^Notifications are blocked/);
  await expect(getVisibleText(page, 'Notifications are blocked')).toBeHidden();
});

test('the free meter reminder opens the meter entry', async ({
  page,
  stack,
}) => {
  await openSunnyHome(page, stack, { day: 10, tier: 'none' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications/);
  page.once('dialog', dialog => void dialog.accept());
  await page.getByRole('switch', { name: 'Read the meter' }).click();
  await pressButton(page, 'Developer panel');
  await pressButton(page, 'Post now: Time to read the meter');
  await pressButton(page, 'Close');
  await pressButton(getNotifications(page), /^Time to read the meter/);

  await expect(
    page.getByRole('textbox', { name: /reading/i }).first(),
  ).toBeVisible();
});

test('a tap that launches the app opens its screen', async ({
  page,
  stack,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem(
      'sonnensoll-notifications\\state',
      JSON.stringify({
        tappedTarget: {
          type: 'alert',
          systemId: 'deleted',
          alertId: 'deleted',
        },
      }),
    ),
  );
  await openSunnyHome(page, stack, { day: 10, tier: 'plus' });

  await expect(
    getVisibleText(page, 'This alert no longer exists'),
  ).toBeVisible();
});

test('a dead string is notified and marked in the table, for Premium only', async ({
  page,
  stack,
}) => {
  await openInverterHome(
    page,
    stack,
    ['solax'],
    Date.parse('2026-06-15T12:00+02:00'),
  );
  await allowNotifications(page);
  setFault(stack, 'solax', 'deadString', Date.parse('2026-06-15T12:05+02:00'));
  await setTime(page, Date.parse('2026-06-15T12:15+02:00'));
  await setTime(page, Date.parse('2026-06-15T13:00+02:00'));

  await pressButton(getNotifications(page), /String 2 has failed/);
  await pressButton(page, /^Strings/);
  await expect(page.getByRole('group', { name: 'String 1' })).toHaveText(
    /W.*\d+\sV.*Unremarkable/,
  );
  await expect(page.getByRole('group', { name: 'String 2' })).toHaveText(
    /^String 20\sW.*Failed/,
  );
  await auditScreen(page, 'strings');

  await setTier(page, 'plus');
  await expect(getVisibleText(page, 'Every string in view')).toBeVisible();
  await expect(getVisibleText(page, 'String 2')).toHaveCount(0);
});
