import { fillField, getVisibleText, pressButton } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  addManualSystem,
  enterMarchReadings,
  enterReading,
  MARCH_YEAR,
  openSystemDetails,
} from './support/setupActions';

test.beforeEach(async ({ page }) => {
  await addManualSystem(page);
  await enterMarchReadings(page);
  await openSystemDetails(page, 'House');
  await pressButton(page, /^Meter readings/);
});

test('acceptance 3: a reading lower than the last one is rejected', async ({
  page,
}) => {
  await enterReading(page, `05.04.${MARCH_YEAR}`, '12600');

  await expect(
    getVisibleText(page, 'cannot be lower than the previous one: 12,645.6'),
  ).toBeVisible();
  await auditScreen(page, 'meter-entry');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('button', { name: /kWh/ })).toHaveCount(2);
  await auditScreen(page, 'meter-readings');
});

test('a reading far above what the roof can give is saved only after confirmation', async ({
  page,
}) => {
  await enterReading(page, `05.04.${MARCH_YEAR}`, '13145,6');
  await expect(page.getByRole('dialog')).toContainText(
    'far more than your roof can give',
  );
  await auditScreen(page, 'meter-confirmation');

  await pressButton(page, 'Save anyway');

  await expect(page.getByRole('button', { name: /^13,145.6/ })).toContainText(
    '+500 kWh',
  );
});

test('a meter exchange continues the series', async ({ page }) => {
  await pressButton(page, 'Enter meter reading');
  await fillField(page, 'Date', `05.04.${MARCH_YEAR}`);
  await page.getByRole('switch', { name: 'Meter exchange' }).click();
  await fillField(page, 'Old meter (kWh)', '12705,6');
  await fillField(page, 'New meter (kWh)', '2');
  await pressButton(page, 'Save');
  await enterReading(page, `08.04.${MARCH_YEAR}`, '52');

  await expect(page.getByRole('button', { name: /^2\skWh/ })).toContainText(
    '+60 kWh',
  );
  await expect(page.getByRole('button', { name: /^52\skWh/ })).toContainText(
    '+50 kWh',
  );
});

test('editing a reading updates the list', async ({ page }) => {
  await pressButton(page, /^12,645.6/);
  await fillField(page, 'Meter reading (kWh)', '12845,6');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^12,845.6/ })).toContainText(
    '+500 kWh',
  );
});

test('the calendar sets the date of a reading', async ({ page }) => {
  await pressButton(page, /^12,645.6/);
  await pressButton(page, 'Open calendar');
  await auditScreen(page, 'calendar');
  await page
    .getByTestId(`react-native-paper-dates-day-${MARCH_YEAR}-3-3`)
    .click();

  await expect(page.getByRole('textbox', { name: 'Date' })).toHaveValue(
    `03.04.${MARCH_YEAR}`,
  );
});

test('deleting a reading removes it from the list', async ({ page }) => {
  await pressButton(page, /^12,645.6/);
  await pressButton(page, 'Delete reading');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /kWh/ })).toHaveCount(1);
});
