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
import { openSystemDetails } from './support/setupActions';

test('doubling the power of a system doubles its expectation', async ({
  page,
}) => {
  await loadDemoHome(page, 'Healthy house', 'basic');
  const expectedKwh = await readFigure(page, 'Expected');
  await openSystemDetails(page, 'Haus');
  await auditScreen(page, 'system-details');

  await pressButton(page, /^Name and power/);
  await fillField(page, 'Power (kWp)', '19,2');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: /^Name and power/ }),
  ).toContainText('19.2 kWp');
  await pressButton(page, 'Back');
  await openTab(page, 'Overview');

  expect((await readFigure(page, 'Expected')) / expectedKwh).toBeCloseTo(2, 1);
});

test('a system is deleted after confirmation', async ({ page }) => {
  await loadDemoHome(page, 'House and failing garage', 'basic');
  await openTab(page, 'Systems');
  await auditScreen(page, 'systems');
  await pressButton(page, /^Garage/);

  await pressButton(page, 'Delete system');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^Haus/ })).toBeVisible();
  await expect(getVisibleText(page, 'Garage')).toHaveCount(0);
});
