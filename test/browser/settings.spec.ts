import {
  fillField,
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
  readFigure,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) =>
  loadDemoHome(page, 'House and failing garage', 'basic'),
);

test('doubling the electricity price doubles the shortfall', async ({
  page,
}) => {
  const shortfallEur = await readFigure(page, 'Shortfall');
  await openTab(page, 'Settings');
  await pressButton(page, /^Electricity price/);
  await fillField(page, 'Price (€/kWh)', '0,70');
  await auditScreen(page, 'price-dialog');
  await pressButton(page, 'Save');
  await openTab(page, 'Overview');

  expect(await readFigure(page, 'Shortfall')).toBeCloseTo(2 * shortfallEur, 1);
});

test('deleting the latest price restores the one before it', async ({
  page,
}) => {
  await openTab(page, 'Settings');
  for (const [price, date] of [
    ['0,31', '01.01.2025'],
    ['0,44', '01.01.2023'],
  ] as const) {
    await pressButton(page, /^Electricity price/);
    await fillField(page, 'Price (€/kWh)', price);
    await fillField(page, 'Valid from', date);
    await pressButton(page, 'Save');
  }
  await pressButton(page, /^Electricity price/);
  await auditScreen(page, 'price-history');

  await pressButton(page, /^Delete the price from.*2025/);

  await expect(
    page.getByRole('button', { name: /^Electricity price/ }),
  ).toContainText('0.44');
});

test('the chosen language survives a restart', async ({ page }) => {
  await openTab(page, 'Settings');
  await auditScreen(page, 'settings');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('heading', { name: 'Wo sind deine kWh?' }),
  ).toBeVisible();
});

test('the disclaimer names what the app cannot detect', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^What the app can do/);

  await expect(getVisibleText(page, 'hotspots, microcracks')).toBeVisible();
  await auditScreen(page, 'disclaimer');
});

test('data sources and licences are credited', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Data sources and licences/);
  await expect(getVisibleText(page, 'PVGIS © European Union')).toBeVisible();
  await auditScreen(page, 'data-sources');

  await pressButton(page, 'Open-source licences');

  await expect(
    getVisibleText(page, '@expo-google-fonts/figtree'),
  ).toBeVisible();
});
