import type { Page } from '@playwright/test';

import type { TestStack } from '../support/testStack';
import {
  getVisibleText,
  openTab,
  pressButton,
  readFigure,
  setTier,
  setTime,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  dragSlider,
  getDiagram,
  getSliderBox,
  openReplay,
} from './support/flowActions';
import {
  clearFaults,
  getLocalTimeMs,
  setFault,
} from './support/inverterActions';
import { openInverterHome } from './support/openStoredHome';

const FRONIUS_POLL_INTERVAL_MS = 4000;
const REQUEST_START_TIMEOUT_MS = 500;
/** The test server has no weather for this day. */
const DEFAULT_TIME_MS = Date.parse('2024-03-01T11:30+01:00');

const openFlowTab = async (
  page: Page,
  stack: TestStack,
  simulatorIds: string[],
  nowMs = DEFAULT_TIME_MS,
) => {
  await openInverterHome(page, stack, simulatorIds, nowMs);
  await openTab(page, 'Flow');
};

const getCurrent = (page: Page) => page.getByTestId('flow-current');

const waitForLive = (page: Page) =>
  expect(getDiagram(page)).toHaveAccessibleName(
    /^Live\. The modules produce [\d.]+\sk?W\. The house uses [\d.]+\sk?W\./,
  );

// Software rendering makes the animation expensive, so only its own tests run it.
test.use({ opensApp: false, contextOptions: { reducedMotion: 'reduce' } });
test.afterEach(({ stack }) => clearFaults(stack));

test('the live current moves unless motion is reduced', async ({
  page,
  stack,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openFlowTab(page, stack, ['kostal']);
  await waitForLive(page);
  const dots = getCurrent(page).locator('path').first();
  await expect(dots).toHaveAttribute('stroke-dashoffset');
  const offset = await dots.getAttribute('stroke-dashoffset');
  await expect(dots).not.toHaveAttribute('stroke-dashoffset', offset!);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(getCurrent(page)).toHaveCount(0);
  await expect(page.getByTestId('arrow-modulesToInverter')).toBeVisible();
  await auditScreen(page, 'flow-live');
});

test('another tab stops the animation and the polling', async ({
  page,
  stack,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  await openFlowTab(page, stack, ['fronius-gen24']);
  await waitForLive(page);

  await openTab(page, 'Settings');

  await expect(getCurrent(page)).toHaveCount(0);
  await expect(
    Promise.all([
      page.waitForRequest(/GetPowerFlowRealtimeData/, {
        timeout: REQUEST_START_TIMEOUT_MS,
      }),
      page.clock.fastForward(FRONIUS_POLL_INTERVAL_MS),
    ]),
  ).rejects.toThrow('Timeout');
});

test('a past day is replayed with its sky and its expectation', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['kostal'], getLocalTimeMs(-1, 11.5));
  await openReplay(page);

  await pressButton(page, 'Previous day');
  await expect(getDiagram(page)).toHaveAccessibleName(
    /^(Sunny|Partly cloudy|Overcast)\. The modules produce .* The measured sun suggested .* The battery is \d+% full\.$/,
  );
  await auditScreen(page, 'flow-replay');

  await dragSlider(page, await getSliderBox(page), [0.5, 0]);
  await expect(getDiagram(page)).toHaveAccessibleName(
    /^Night\. The modules produce 0\sW/,
  );

  await pressButton(page, 'Play the day');
  await expect(page.getByRole('slider')).not.toHaveAttribute(
    'aria-valuetext',
    '0:00–1:00',
  );
});

test('without a battery, the diagram and the totals leave it out', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['fronius-symo']);
  await waitForLive(page);

  await expect(getVisibleText(page, /battery/i)).toHaveCount(0);
  expect(await readFigure(page, 'Own power')).toBe(
    await readFigure(page, 'Self-used'),
  );
  await auditScreen(page, 'flow-no-battery');
});

test('an hour whose weather has not arrived says so', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['fronius-symo']);
  await openReplay(page);

  await expect(getDiagram(page)).toHaveAccessibleName(
    /^Weather not in yet\. The modules produce/,
  );
  await expect(getDiagram(page)).not.toContainText('Expected');
});

test('the calendar opens a day of 23 hours', async ({ page, stack }) => {
  await openFlowTab(
    page,
    stack,
    ['kostal'],
    Date.parse('2024-04-01T11:30+02:00'),
  );
  await page.getByRole('group', { name: /^Charged/ }).waitFor();
  await openReplay(page);

  await pressButton(page, /Open calendar/);
  await pressButton(page, 'Previous');
  await page.getByTestId('react-native-paper-dates-day-2024-2-31').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '22');
});

test('without a meter, help names what each system lacks', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['fronius-no-meter', 'kaco']);

  await expect(
    page.getByRole('button', { name: /Primo.*reports no energy meter/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /KACO.*only the yield/ }),
  ).toBeVisible();
  await expect(getDiagram(page)).toHaveCount(0);
  await auditScreen(page, 'flow-help');
});

test('a denied local network hides the live view and offers the settings', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['fronius-gen24']);
  await waitForLive(page);

  await page.evaluate(() =>
    devControls.setSettings({ isLocalNetworkDenied: true }),
  );
  setFault(stack, 'fronius-gen24', 'offline');

  await expect(
    getVisibleText(page, 'No access to the local network'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /settings/i })).toBeVisible();
  await expect(getVisibleText(page, /^Live$/)).toHaveCount(0);
  await auditScreen(page, 'flow-denied');
});

test('"All" adds the yields and counts a shared grid connection once', async ({
  page,
  stack,
}) => {
  const readTotals = async () => ({
    producedKwh: await readFigure(page, 'Produced'),
    gridKwh: [
      await readFigure(page, 'Fed in'),
      await readFigure(page, 'Purchased'),
    ],
  });
  await openFlowTab(page, stack, ['fronius-symo']);
  const single = await readTotals();

  await openFlowTab(page, stack, ['fronius-symo', 'kostal']);
  await page.getByRole('radio', { name: 'All' }).click();

  await expect(
    getVisibleText(page, /We assume a shared grid connection/),
  ).toBeVisible();
  const combined = await readTotals();
  expect(combined.gridKwh).toEqual(single.gridKwh);
  // The simulators have the same roof, but one logs AC energy and the other DC.
  expect(combined.producedKwh).toBeGreaterThan(single.producedKwh);
  expect(combined.producedKwh).toBeCloseTo(2 * single.producedKwh, 0);
  await auditScreen(page, 'flow-all');
});

test('a battery that discharges into the grid raises a warning that opens its alert', async ({
  page,
  stack,
}) => {
  await openFlowTab(
    page,
    stack,
    ['fronius-gen24'],
    Date.parse('2025-06-15T15:00+02:00'),
  );
  setFault(
    stack,
    'fronius-gen24',
    'batteryToGrid',
    Date.parse('2025-06-15T15:05+02:00'),
  );

  for (const time of ['15:10', '15:20', '15:30']) {
    await setTime(page, Date.parse(`2025-06-15T${time}+02:00`));
  }

  await expect(
    page.getByTestId('arrow-inverterToBattery-reversed'),
  ).toBeVisible();
  await auditScreen(page, 'flow-warning');
  await pressButton(page, /Between 15:10 and 15:30/);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
});

test('Plus sees the paywall instead of its inverter data', async ({
  page,
  stack,
}) => {
  await openFlowTab(page, stack, ['fronius-gen24']);

  await setTier(page, 'plus');

  await expect(page.getByRole('button', { name: /Premium/ })).toBeVisible();
  await expect(getDiagram(page)).toHaveCount(0);
});
