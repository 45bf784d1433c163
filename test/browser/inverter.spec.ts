import type { Page } from '@playwright/test';

import {
  fillField,
  getVisibleText,
  pressButton,
  readFigure,
  setTier,
  setTime,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  clearFaults,
  getLocalTimeMs,
  getSimulator,
  loadInverterHome,
  setFault,
} from './support/inverterActions';
import {
  fillWizardUntilSource,
  openSystemDetails,
} from './support/setupActions';

const ADDRESS_LABEL = 'IP address or name';

const openInverterSetup = async (page: Page) => {
  await setTime(page, getLocalTimeMs(0, 12));
  await fillWizardUntilSource(page);
  await page.getByRole('radio', { name: /from the inverter/ }).click();
};

const expectTestResult = async (page: Page, text: string | RegExp) => {
  await pressButton(page, 'Test connection');
  await expect(getVisibleText(page, text)).toBeVisible();
};

const fillPassword = (page: Page, password: string) =>
  page.getByLabel('Password', { exact: true }).fill(password);

const markSilentInputsUnused = async (page: Page) => {
  const silentInputs = page
    .getByRole('group', { name: /^Input/ })
    .filter({ hasText: 'No power has arrived' });
  while ((await silentInputs.count()) > 0) {
    await silentInputs.first().getByRole('radio', { name: 'Unused' }).click();
  }
};

test.afterEach(({ stack }) => clearFaults(stack));

for (const simulatorId of [
  'fronius-gen24',
  'kostal',
  'sma',
  'solax',
  'kaco',
  'hoymiles',
]) {
  test(`the wizard connects a discovered ${simulatorId}`, async ({
    page,
    stack,
  }) => {
    const { address, password } = getSimulator(stack, simulatorId);
    await openInverterSetup(page);

    await pressButton(page, new RegExp(address));
    if (password) {
      await fillPassword(page, password);
    }
    await expectTestResult(page, /is producing [1-9]/);
    await markSilentInputsUnused(page);
    await pressButton(page, 'Save');

    await expect(
      page.getByRole('group', { name: /^Now: [1-9].*Last read: 1[1-3]:/ }),
    ).toBeVisible();
  });
}

test('a pasted URL is enough for a first verdict from the log', async ({
  page,
  stack,
}) => {
  const { address } = getSimulator(stack, 'fronius-symo');
  await setTier(page, 'basic');
  await openInverterSetup(page);
  await getVisibleText(page, 'Found on your network').waitFor();
  await auditScreen(page, 'inverter-discovery');

  await fillField(page, ADDRESS_LABEL, `http://${address}/#/dashboard`);
  await expectTestResult(page, 'Connected to Fronius');
  await pressButton(page, 'Save');

  expect(await readFigure(page, 'Expected')).toBeGreaterThan(0);
  expect(await readFigure(page, 'Today')).toBeGreaterThan(0);
  await expect(getVisibleText(page, /^Back to \d/)).toBeVisible();
  await auditScreen(page, 'inverter-overview');

  // A Datamanager shows its trackers only in its log.
  await pressButton(page, /Set up your strings/);
  await expect(page.getByRole('group', { name: /^Input/ })).toHaveCount(2);
  await pressButton(page, 'Save');
  await openSystemDetails(page, 'House');
  await pressButton(page, /^Inverter Connected/);
  await expect(getVisibleText(page, /String 2: \d+ modules/)).toBeVisible();
  await auditScreen(page, 'inverter-details');
});

test('each failed test names its cause', async ({ page, stack }) => {
  const sma = getSimulator(stack, 'sma');
  await openInverterSetup(page);

  await fillField(page, ADDRESS_LABEL, '1.2.3');
  await expectTestResult(page, 'not a valid address');
  await fillField(page, ADDRESS_LABEL, sma.address);
  setFault(stack, 'sma', 'offline');
  await expectTestResult(page, 'Inverter not reachable');

  await page.getByLabel('Make').selectOption('SMA');
  await fillPassword(page, 'wrong');
  setFault(stack, 'sma', 'sessionsFull');
  await expectTestResult(page, 'sessions are in use');
  setFault(stack, 'sma', 'httpsOnly');
  await expectTestResult(page, 'insists on its own certificate');
  clearFaults(stack);
  await expectTestResult(page, 'refused the password');
  await auditScreen(page, 'inverter-test-failed');

  setFault(stack, 'fronius-gen24', 'apiDisabled');
  await fillField(page, ADDRESS_LABEL, '');
  await pressButton(page, /Fronius GEN24/);
  await expectTestResult(page, 'API is switched off');
  await page.evaluate(() =>
    devControls.setSettings({ isLocalNetworkDenied: true }),
  );
  await expectTestResult(page, 'No access to the local network');
});

test('the owner must say whether a silent input has modules', async ({
  page,
  stack,
}) => {
  setFault(stack, 'fronius-gen24', 'deadString', getLocalTimeMs(-1, 0));
  await openInverterSetup(page);
  await pressButton(page, /Fronius GEN24/);
  await expectTestResult(page, 'Connected to Fronius');

  await pressButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Input 2' })).toContainText(
    'Please say whether this input has modules.',
  );
  await auditScreen(page, 'inverter-strings');
});

test('a week away from home is caught up from the counter', async ({
  page,
}) => {
  // These days lie within the previous month, and all their weather has arrived.
  const lastDayOffset = -new Date().getDate() - 3;
  await setTime(page, getLocalTimeMs(lastDayOffset - 8, 12));
  await loadInverterHome(page, ['fronius-gen24'], 'basic');
  await page.evaluate(() => devControls.setSettings({ isOffline: true }));
  await setTime(page, getLocalTimeMs(lastDayOffset, 12));
  await expect(page.getByRole('group', { name: /^Now: –/ })).toBeVisible();
  await expect(getVisibleText(page, 'Inverter not reachable')).toBeHidden();

  await page.evaluate(() => devControls.setSettings({ isOffline: false }));

  const producedKwh = await readFigure(page, 'Produced');
  const expectedKwh = await readFigure(page, 'Expected');
  expect(producedKwh / expectedKwh).toBeGreaterThan(0.9);
  expect(producedKwh / expectedKwh).toBeLessThan(1.15);
});

test('an unreachable inverter gets a banner by day, with a switch to manual entry', async ({
  page,
  stack,
}) => {
  await setTime(page, getLocalTimeMs(-3, 12));
  await loadInverterHome(page, ['kaco'], 'none');
  await setTime(page, getLocalTimeMs(-1, 12));
  const monthTotal = getVisibleText(page, /^[\d.]+\skWh$/).last();
  const monthTotalText = await monthTotal.innerText();
  setFault(stack, 'kaco', 'offline');

  await setTime(page, getLocalTimeMs(-1, 22.5));
  await expect(page.getByRole('group', { name: /^Now: Asleep/ })).toBeVisible();
  await expect(getVisibleText(page, 'Inverter not reachable')).toBeHidden();

  await setTime(page, getLocalTimeMs(0, 12));
  await getVisibleText(page, 'Inverter not reachable').waitFor();
  await auditScreen(page, 'inverter-banner');
  await pressButton(page, /Inverter not reachable/);
  await getVisibleText(page, 'Lifetime counter').waitFor();
  await auditScreen(page, 'inverter-unreachable');
  await pressButton(page, 'Switch to manual entry');
  await pressButton(page, 'Switch');

  await expect(
    page.getByRole('button', { name: 'Enter meter reading' }),
  ).toBeVisible();
  await expect(monthTotal).toHaveText(monthTotalText);
});
