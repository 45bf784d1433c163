import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createDailyCsv } from '../support/createDailyCsv';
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
import { addManualSystem, openSystemDetails } from './support/setupActions';

const YEAR = new Date().getFullYear() - 1;
/** 30 days that add up to 750 kWh. */
const DAILY_KWH = Array.from({ length: 10 }, () => [30, 20, 25]).flat();
const JUNE_CSV = createDailyCsv(`${YEAR}-06-01`, DAILY_KWH);

const chooseFiles = async (page: Page, contents: Record<string, string>) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (other )?files/);
  await (
    await fileChooser
  ).setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
};

const exportCsv = async (page: Page) => {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export yields/);
  return readFile(await (await download).path(), 'utf8');
};

test.beforeEach(async ({ page }) => {
  await addManualSystem(page);
  await setTier(page, 'basic');
  await pressButton(page, 'Add past yields');
});

test('an imported file gives a first verdict', async ({ page }) => {
  await auditScreen(page, 'import-start');
  await chooseFiles(page, { 'june.csv': JUNE_CSV });
  await expect(getVisibleText(page, '30 days are new')).toBeVisible();
  await auditScreen(page, 'import-preview');

  await pressButton(page, 'Import');
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
  await auditScreen(page, 'import-complete');
  await pressButton(page, 'Back');

  await expect.poll(() => readFigure(page, 'Produced')).toBe(750);
});

test('changing column, unit and period changes the total', async ({ page }) => {
  const rows = DAILY_KWH.map(kwh => `${kwh};${kwh * 500}`);
  await chooseFiles(page, {
    'june.csv': createDailyCsv(
      `${YEAR}-06-01`,
      rows,
      'Ertrag (kWh);Garage (kWh)',
    ),
  });

  await pressButton(page, /^Column/);
  await page.getByRole('checkbox', { name: 'Ertrag' }).click();
  await page.getByRole('checkbox', { name: 'Garage' }).click();
  await auditScreen(page, 'import-columns');
  await pressButton(page, 'Apply');
  await getVisibleText(page, 'More than your roof can give').waitFor();
  await pressButton(page, /^Unit/);
  await page.getByRole('radio', { name: /^Wh/ }).click();
  await getVisibleText(page, /^375\skWh/).waitFor();
  await pressButton(page, /^Period/);
  await fillField(page, 'To', `06.06.${YEAR}`);
  await pressButton(page, 'Apply');

  await expect(getVisibleText(page, /^75\skWh/)).toBeVisible();
});

test('several files need one answer, and a bad file does not stop them', async ({
  page,
}) => {
  await chooseFiles(page, {
    'april.csv': createDailyCsv(`${YEAR}-04-01`, DAILY_KWH, 'Ertrag'),
    'invoice.pdf': '%PDF-1.7',
    'june.csv': createDailyCsv(`${YEAR}-06-01`, DAILY_KWH, 'Ertrag'),
  });
  await getVisibleText(page, 'This is not a CSV').waitFor();
  await auditScreen(page, 'import-files');

  await pressButton(page, /^kWh/);
  await pressButton(page, 'Import 2 files');

  await expect(getVisibleText(page, /1,500\skWh/)).toBeVisible();
});

test('one file per inverter is added up on request', async ({ page }) => {
  await chooseFiles(page, {
    'east.csv': JUNE_CSV,
    'west.csv': createDailyCsv(
      `${YEAR}-06-01`,
      DAILY_KWH.map(kwh => kwh / 5),
    ),
  });

  await page.getByRole('radio', { name: /^From several inverters/ }).click();
  await auditScreen(page, 'import-conflict');
  await pressButton(page, 'Import 2 files');

  await expect(
    page.getByRole('button', { name: /^Import complete.*900\skWh/ }),
  ).toBeVisible();
});

test('a file that was imported before has nothing new', async ({ page }) => {
  await chooseFiles(page, { 'june.csv': JUNE_CSV });
  await pressButton(page, 'Import');

  await chooseFiles(page, { 'june-copy.csv': JUNE_CSV });

  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
});

test('an export after expiry imports again unchanged', async ({ page }) => {
  await chooseFiles(page, {
    'yields.csv': JUNE_CSV,
  });
  await pressButton(page, 'Import');
  await pressButton(page, /^Import complete/);
  await setTime(page, Date.now() + 400 * 86_400_000);
  await openSystemDetails(page, 'House');
  const exportedCsv = await exportCsv(page);
  expect(exportedCsv).toContain(`02.06.${YEAR};20,000;measured;House`);

  await pressButton(page, /^Past yields/);
  await pressButton(page, 'Undo the import of yields.csv');
  await pressButton(page, 'Undo import');
  await chooseFiles(page, { 'export.csv': exportedCsv });
  await getVisibleText(page, '30 days are new').waitFor();
  await pressButton(page, 'Import');
  await getVisibleText(page, 'Import complete').waitFor();
  await pressButton(page, 'Back');

  expect(await exportCsv(page)).toBe(exportedCsv);
});

test('a typed month gives a verdict and can be edited later', async ({
  page,
}) => {
  await pressButton(page, /^Type in monthly yields/);
  await fillField(page, 'January (kWh)', '17,5');
  await auditScreen(page, 'typed-months');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('very little');
  await pressButton(page, 'Save anyway');

  await pressButton(page, /^Type in monthly yields/);
  await expect(page.getByRole('textbox', { name: 'January' })).toHaveValue(
    '17.5',
  );
  await fillField(page, 'January (kWh)', '175');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Type in monthly yields').waitFor();
  await pressButton(page, 'Back');

  await expect.poll(() => readFigure(page, 'Produced')).toBe(175);
});

test('saving shows an impossible month that was typed in another year', async ({
  page,
}) => {
  await pressButton(page, /^Type in monthly yields/);
  await fillField(page, 'January (kWh)', '12345');
  await pressButton(page, 'Previous year');
  await pressButton(page, 'Back');
  await pressButton(page.getByRole('dialog'), 'Cancel');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /between 0 and 1,860\skWh/)).toBeVisible();
});
