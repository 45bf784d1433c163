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
