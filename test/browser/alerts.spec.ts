import type { Page } from '@playwright/test';

import type { TestStack } from '../support/testStack';
import { signInFromSettings } from './support/accountActions';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  readFigure,
  setTier,
} from './support/actions';
import {
  allowNotifications,
  buildLogDays,
  getMayNoonMs,
  getNotifications,
  openSunnyHome,
} from './support/alertActions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

/** Resolves once the wake-up has made the app check. */
const runDailyJob = async (page: Page, day: number) => {
  const nowMs = getMayNoonMs(day);
  await page.evaluate(value => devControls.runDailyJob(value), nowMs);
  await expect
    .poll(() =>
      page.evaluate(
        async () =>
          (await devControls.getRuntime()).store.getState().alertCheck
            .checkedAtMs,
      ),
    )
    .toBeGreaterThanOrEqual(nowMs);
};

/** The ratios start on the 11th, which is still in the future. */
const loadSignedInHome = async (
  page: Page,
  stack: TestStack,
  ratios: number[],
) => {
  await openSunnyHome(page, stack, {
    day: 10,
    tier: 'plus',
    logDays: buildLogDays(11, ratios),
  });
  const registration = page.waitForResponse('**/v1/push-token');
  await signInFromSettings(page, stack);
  await registration;
  await pressButton(page, /^Notifications/);
  await allowNotifications(page);
};

const loadOutage = (page: Page, stack: TestStack) =>
  openSunnyHome(page, stack, {
    day: 18,
    tier: 'plus',
    logDays: [
      ...buildLogDays(10, [1, 1.02]),
      ...buildLogDays(13, [0.97, 0.97], 'estimated'),
      ...buildLogDays(15, [0.55, 0.5, 0.45]),
    ],
  });

test.use({ opensApp: false });

test('acceptance 4: the daily job notifies three sunny days at 0.5 once', async ({
  page,
  stack,
}) => {
  await loadSignedInHome(page, stack, [0.5, 0.5, 0.5]);
  await expect(getNotifications(page)).toHaveCount(0);

  await runDailyJob(page, 14);
  await expect(getNotifications(page)).toHaveText([
    /House: Yield clearly too low.*3 days.*50%/,
  ]);

  await pressButton(page, 'Dismiss notification');
  await runDailyJob(page, 15);
  await expect(getNotifications(page)).toHaveCount(0);
});

test('acceptance 5: two sunny days at 0.95 send "back to normal" with kWh and €', async ({
  page,
  stack,
}) => {
  await loadSignedInHome(page, stack, [0.5, 0.5, 0.5, 0.95, 0.95]);
  await runDailyJob(page, 13);
  await pressButton(page, 'Dismiss notification');

  await runDailyJob(page, 16);
  await expect(getNotifications(page)).toHaveText([
    /House: Back to normal.*39\.1\skWh \(€13\.67\)/,
  ]);

  await pressButton(page, /^House: Back to normal/);
  expect(await readFigure(page, 'Missing energy')).toBe(39.1);
});

test('the "please check" card leads to the days, the loss and the next steps', async ({
  page,
  stack,
}) => {
  await loadOutage(page, stack);
  await expect(
    getVisibleText(page, 'Last checked: today, 12:00'),
  ).toBeVisible();
  await auditScreen(page, 'alert-overview');
  await pressButton(page, /^Please check/);

  await expect(
    page.getByRole('img', { name: 'Sun 17 May: 45%' }),
  ).toBeVisible();
  expect(await readFigure(page, 'Value')).toBe(13.67);
  await expect(
    getVisibleText(page, 'Do not climb onto the roof'),
  ).toBeVisible();
  await auditScreen(page, 'alert');
});

test('"It was snow" withdraws the alert until it is undone', async ({
  page,
  stack,
}) => {
  await loadOutage(page, stack);
  await pressButton(page, /^Last checked/);
  await auditScreen(page, 'alert-list');
  await pressButton(page, /^Yield clearly too low/);
  await pressButton(page, 'It was snow');
  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();

  await pressButton(page, 'Count again: 15 May 2026 to 17 May 2026');
  await expect(getVisibleText(page, 'Please check')).toBeVisible();
});

test('an alert shows no data after the subscription has ended', async ({
  page,
  stack,
}) => {
  await loadOutage(page, stack);
  await pressButton(page, /^Please check/);
  await setTier(page, 'none');

  await expect(getVisibleText(page, 'Notice outages early')).toBeVisible();
  await expect(getVisibleText(page, /kWh|too low/)).toHaveCount(0);
});

test('a daily bar tells its values and its kind', async ({ page, stack }) => {
  await loadOutage(page, stack);
  await pressButton(page, /^Tue 12 May: .*Data missing$/);
  await expect(
    getVisibleText(page, /26\skWh expected, yield unknown/),
  ).toBeVisible();

  await pressButton(page, /^Wed 13 May: .*Sunny, estimated/);
  await expect(getVisibleText(page, /25\.3\skWh of 26\skWh/)).toBeVisible();

  await pressButton(page, 'Excuse this day');
  await page.getByRole('radio', { name: 'Roof work' }).click();
  await pressButton(page, 'Excuse');
  await expect(
    page.getByRole('button', { name: /^Wed 13 May: .*Excused/ }),
  ).toBeVisible();
  await auditScreen(page, 'daily-bars');
});

test('a range of days is excused once its dates are valid', async ({
  page,
  stack,
}) => {
  await openSunnyHome(page, stack, { day: 18, tier: 'basic' });
  await openTab(page, 'Systems');
  await pressButton(page, /^House/);
  await pressButton(page, /^Excused days/);
  await pressButton(page, 'Excuse days');
  await page.getByRole('radio', { name: 'Snow' }).click();
  await fillField(page, 'First day', '2.5.2026');
  await fillField(page, 'Last day', '19.5.2026');
  await pressButton(page, 'Excuse');
  await expect(
    getVisibleText(page, 'This day is in the future.'),
  ).toBeVisible();
  await auditScreen(page, 'excuse-dialog');

  await fillField(page, 'Last day', '4.5.2026');
  await pressButton(page, 'Excuse');
  await expect(getVisibleText(page, '2 May 2026 to 4 May 2026')).toBeVisible();
  await auditScreen(page, 'excused-days');
});
