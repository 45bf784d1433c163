import {
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
  readFigure,
  setTier,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  addManualSystem,
  enterMarchReadings,
  MARCH_YEAR,
} from './support/setupActions';

const RING_NAME = /of the expected yield/;

test('acceptance 1: a new system is listed, and Overview asks for a reading', async ({
  page,
}) => {
  await addManualSystem(page);

  await expect(
    page.getByRole('heading', { name: 'Enter your first meter reading' }),
  ).toBeVisible();
  await auditScreen(page, 'overview-empty');
  await openTab(page, 'Systems');
  await expect(page.getByRole('button', { name: /^House/ })).toContainText(
    'South · 30° · 6 kWp',
  );
});

test('acceptance 2: two readings give the March verdict, its shortfall and its bars', async ({
  page,
}) => {
  await setTier(page, 'basic');
  const response = page.waitForResponse(
    new RegExp(`from=${MARCH_YEAR}-01-01&to=${MARCH_YEAR}-12-31`),
  );
  await addManualSystem(page);
  await enterMarchReadings(page);

  let expectedKwh = 0;
  for (const day of (await (await response).json()).days) {
    if (day.date.startsWith(`${MARCH_YEAR}-03`)) {
      expectedKwh +=
        day.typicalKwhPerKwp *
        6 *
        (day.irradiationKwhM2 / day.longTermMeanKwhM2) *
        day.planeFactor;
    }
  }
  await expect(
    page.getByRole('heading', { name: `March ${MARCH_YEAR}` }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Conspicuous/ })).toContainText(
    `${Math.round((100 * 300) / expectedKwh)}%`,
  );
  expect(await readFigure(page, 'Shortfall')).toBeCloseTo(
    (expectedKwh - 300) * 0.35,
    1,
  );
  await auditScreen(page, 'overview-conspicuous');

  await openTab(page, 'History');
  await expect(
    page.getByRole('button', {
      name: `March ${MARCH_YEAR}: 300 kWh produced, ${Math.round(expectedKwh)} kWh expected`,
    }),
  ).toBeVisible();
});

test('acceptance 10: All shows the sum of both systems', async ({ page }) => {
  await loadDemoHome(page, 'House and failing garage', 'basic');
  const readTotals = async (name: string) => {
    await page.getByRole('radio', { name, exact: true }).click();
    return {
      actual: await readFigure(page, 'Produced'),
      expected: await readFigure(page, 'Expected'),
    };
  };

  const house = await readTotals('Haus');
  const garage = await readTotals('Garage');
  const all = await readTotals('All');

  // Each displayed figure is rounded to a whole kWh at most.
  expect(
    Math.abs(all.actual - house.actual - garage.actual),
  ).toBeLessThanOrEqual(1);
  expect(
    Math.abs(all.expected - house.expected - garage.expected),
  ).toBeLessThanOrEqual(1);
  expect(garage.actual).toBeGreaterThan(5);
  await auditScreen(page, 'overview-all');
});

test('All names a system that it leaves out', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'basic');
  await openTab(page, 'Systems');
  await addManualSystem(page, { name: 'Shed' });

  await page.getByRole('radio', { name: 'All' }).click();

  await expect(getVisibleText(page, /Left out .*: Shed/)).toBeVisible();
});

test('an earlier month shows its own verdict', async ({ page }) => {
  await loadDemoHome(page, 'House and failing garage', 'basic');
  await page.getByRole('radio', { name: 'Garage' }).click();
  await expect(page.getByRole('img', { name: RING_NAME })).toContainText(
    'Conspicuous',
  );

  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    await pressButton(page, 'Previous month');
  }

  await expect(page.getByRole('img', { name: RING_NAME })).toContainText(
    'Unremarkable',
  );
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('readings still enclose the German month', async ({ page }) => {
    await setTier(page, 'basic');
    await addManualSystem(page);
    await enterMarchReadings(page);

    await expect(getVisibleText(page, '31 days counted')).toBeVisible();
  });
});
