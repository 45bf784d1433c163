import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { Tier } from '@sonnensoll/core/subscription';

import { LIGHT_PALETTE } from '@/theme/palettes';

import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHistoryWith } from './support/historyActions';
import type { PdfContent } from './support/readPdf';
import { readPdf } from './support/readPdf';

const NAME = '<b>Haus & Hof</b>';
const MONTHLY_KWH = [
  250, 370, 600, 740, 790, 500, 700, 690, 620, 420, 260, 210,
];

const openHistory = (page: Page, tier: Tier = 'premium') =>
  openHistoryWith(page, {
    name: NAME,
    tier,
    firstYear: 2025,
    monthlyKwh: MONTHLY_KWH,
  });

const sharePdf = async (page: Page, buttonName: string) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await download.saveAs(
      join(process.env.SCREENSHOT_DIRECTORY, download.suggestedFilename()),
    );
  }
  return readPdf(await download.path());
};

/** The legend's swatches have the bars' colours too, but are square. */
const listBarHeights = ({ shapes }: PdfContent, color: string) =>
  shapes
    .filter(shape => shape.color === color && shape.height > shape.width + 1)
    .map(shape => shape.height);

test('acceptance 12: Share PDF hands over a PDF with the year’s bars and totals', async ({
  page,
}) => {
  await openHistory(page);

  const pdf = await sharePdf(page, 'Share PDF');

  const actualHeights = listBarHeights(pdf, LIGHT_PALETTE.chartActual);
  const expectedHeights = listBarHeights(pdf, LIGHT_PALETTE.chartExpected);
  const toKwh = (height: number) =>
    Math.round(
      (height / Math.max(...actualHeights)) * Math.max(...MONTHLY_KWH),
    );
  expect(actualHeights.map(toKwh)).toEqual(MONTHLY_KWH);
  expect(expectedHeights).toHaveLength(12);
  // June in the weather table: 30 days × 6 kWp × 4.3 kWh/kWp × 5.5 ÷ 5.7.
  expect(expectedHeights.map(toKwh)[5]).toBe(747);
  expect(pdf.text).toContain(
    'June 500 kWh 747 kWh 67% Conspicuous 247 kWh €86.39',
  );
  expect(pdf.text).toContain('Total 6,150 kWh');
  expect(pdf.text).toContain('Yield report 2025');
});

test('the German report is on A4, has every section, and prints the name as typed', async ({
  page,
}) => {
  await openHistory(page);
  await page.evaluate(() => devControls.setPreferences({ language: 'de' }));

  const pdf = await sharePdf(page, 'PDF teilen');

  for (const { width, height } of pdf.pageSizesPt) {
    expect(Math.abs(width - 595)).toBeLessThan(1);
    expect(Math.abs(height - 842)).toBeLessThan(1);
  }
  expect(pdf.text).toContain(NAME);
  expect(pdf.text).toMatch(
    /Süd \(180°\), Neigung 30°.*Summe 6\.150 kWh.*Jahresbilanz.*Warnungen.*Alterung.*Methode.*Deutscher Wetterdienst.*keine Aussage über die Sicherheit/,
  );
});

test('a failed print is reported', async ({ page }) => {
  await openHistory(page);
  await page.route('**/dev/pdf', route => route.abort());

  await pressButton(page, 'Share PDF');

  await expect(getVisibleText(page, /^Sharing/)).toBeVisible();
});

test('below Premium, Share PDF leads to the paywall', async ({ page }) => {
  await openHistory(page, 'basic');

  await pressButton(page, 'Share PDF');

  await expect(
    getVisibleText(page, 'A report for your installer'),
  ).toBeVisible();
});
