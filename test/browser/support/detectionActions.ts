import type { Locator, Page } from '@playwright/test';

import { fillField, pressButton } from './actions';

export const DEMO_ADDRESS = 'Lindenweg 7, Sonnenfeld';

export const getField = (scope: Page | Locator, label: string): Locator =>
  scope.getByRole('textbox', { name: label, exact: true });

export const getSitePlan = (page: Page): Locator =>
  page.getByRole('img', { name: 'Roofs from above' });

export const enterKnownAddress = async (
  page: Page,
  address = DEMO_ADDRESS,
): Promise<void> => {
  await fillField(page, 'Address', address);
  await page.getByText('We have found your house.').waitFor();
};

/** Goes from a screen with "Add system" to the power step, and types 10 kWp. */
export const openPowerStep = async (
  page: Page,
  address = DEMO_ADDRESS,
): Promise<void> => {
  await pressButton(page, 'Add system');
  await enterKnownAddress(page, address);
  await pressButton(page, 'Next');
  await fillField(page, 'Power (kWp)', '10');
};

export const openRoofsStep = async (
  page: Page,
  address = DEMO_ADDRESS,
): Promise<void> => {
  await openPowerStep(page, address);
  await pressButton(page, 'Next');
  await getSitePlan(page).waitFor();
};

export const selectDemoUnit = async (page: Page): Promise<void> => {
  await pressButton(page, 'Look it up in the register');
  await pressButton(page, /^9\.84\skWp/);
};

export const saveFromRoofsStep = async (page: Page): Promise<void> => {
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Manual meter readings' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('tablist').waitFor();
};
