import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './actions';

export const TEST_ADDRESS = 'Domstraße 57, 97070 Würzburg';

/** The latest year whose March is over and has all its weather. */
export const MARCH_YEAR = new Date(Date.now() - 100 * 86_400_000).getFullYear();

/** Goes from a screen with "Add system" to the wizard's last step: south, 30°. */
export const fillWizardUntilSource = async (
  page: Page,
  { name = 'House', kwp = '6' } = {},
): Promise<void> => {
  await pressButton(page, 'Add system');
  await fillField(page, 'Address', TEST_ADDRESS);
  await page
    .getByRole('radio', { name: '97070 Würzburg', checked: true })
    .waitFor();
  await pressButton(page, 'Next');
  await fillField(page, 'Power (kWp)', kwp);
  await fillField(page, 'Name of the system', name);
  await pressButton(page, 'Next');
  await page.getByLabel('Direction').selectOption('South');
  await page.getByLabel('Tilt').selectOption('30°');
  await pressButton(page, 'Next');
};

export const addManualSystem = async (
  page: Page,
  options?: { name?: string; kwp?: string },
): Promise<void> => {
  await fillWizardUntilSource(page, options);
  await page.getByRole('radio', { name: 'Manual meter readings' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('tablist').waitFor();
};

export const enterReading = async (
  page: Page,
  date: string,
  counter: string,
): Promise<void> => {
  await pressButton(page, 'Enter meter reading');
  await fillField(page, 'Date', date);
  await fillField(page, 'Meter reading (kWh)', counter);
  await pressButton(page, 'Save');
};

/** Enters readings on 1 March and 1 April that are 300 kWh apart. */
export const enterMarchReadings = async (page: Page): Promise<void> => {
  await enterReading(page, `01.03.${MARCH_YEAR}`, '12.345,6');
  await enterReading(page, `1.4.${MARCH_YEAR}`, '12645.6');
};

export const openSystemDetails = async (
  page: Page,
  name: string,
): Promise<void> => {
  await openTab(page, 'Systems');
  await pressButton(page, new RegExp(`^${name}`));
};
