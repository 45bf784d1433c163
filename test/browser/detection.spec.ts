import {
  fillField,
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import {
  DEMO_ADDRESS,
  enterKnownAddress,
  getField,
  getSitePlan,
  openPowerStep,
  openRoofsStep,
  saveFromRoofsStep,
} from './support/detectionActions';
import { expect, test } from './support/fixtures';
import { openSystemDetails } from './support/setupActions';

test('acceptance 8: detected faces appear on the aerial image and can be edited', async ({
  page,
}) => {
  await openRoofsStep(page, 'lindenwg 7 sonnenfeld');

  await expect(getSitePlan(page).locator('image')).toHaveAttribute(
    'href',
    /lindenweg/,
  );
  await expect(getSitePlan(page)).toContainText(/170°38°82\sm²/);
  await expect(getField(page, 'Direction (°)')).toHaveValue('170');
  await auditScreen(page, 'wizard-detected-roof');

  await fillField(page, 'Tilt (°)', '41');
  await fillField(page, 'Direction (°)', '172,5');
  await saveFromRoofsStep(page);
  await openSystemDetails(page, 'My roof');
  await pressButton(page, /^Roof faces/);

  await expect(getField(page, 'Tilt (°)')).toHaveValue('41');
  await expect(getField(page, 'Direction (°)')).toHaveValue('172.5');
});

test('a face tapped on the plan shares the power', async ({ page }) => {
  await openRoofsStep(page);

  await getSitePlan(page).getByText('350°').click();

  await expect(page.getByRole('switch', { name: /^North/ })).toBeChecked();
  await expect(getField(page, 'Share (kWp)').last()).toHaveValue('5');
});

test('choosing the garage moves the preselection to it', async ({ page }) => {
  await openRoofsStep(page);

  await page.getByRole('radio', { name: /^12\sm South-east/ }).click();

  await expect(getField(page, 'Tilt (°)')).toHaveValue('10');
});

test('a new address replaces suggested faces, but not edited ones', async ({
  page,
}) => {
  const changeAddress = async (address: string) => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await enterKnownAddress(page, address);
    await pressButton(page, 'Next');
    await getField(page, 'Power (kWp)').waitFor();
    await pressButton(page, 'Next');
    await getSitePlan(page).waitFor();
  };
  await openRoofsStep(page);

  await changeAddress('Lindenweg 9, Sonnenfeld');
  await expect(getField(page, 'Tilt (°)')).toHaveValue('12');

  await fillField(page, 'Tilt (°)', '14');
  await changeAddress(DEMO_ADDRESS);
  await expect(getField(page, 'Tilt (°)')).toHaveValue('14');
});

test('an unknown house number preselects no roof', async ({ page }) => {
  await pressButton(page, 'Add system');
  await fillField(page, 'Address', 'Lindenweg 15, Sonnenfeld');
  await expect(getVisibleText(page, 'a neighbour’s house')).toBeVisible();
  await auditScreen(page, 'wizard-unknown-number');
  await pressButton(page, 'Next');
  await fillField(page, 'Power (kWp)', '10');
  await pressButton(page, 'Next');
  await getSitePlan(page).waitFor();

  await pressButton(page, 'Next');

  await expect(page.getByRole('alert')).toHaveText(
    'Please choose at least one roof face.',
  );
});

test('a register unit fills in the system and points out a mismatch', async ({
  page,
}) => {
  await openPowerStep(page);
  await pressButton(page, 'Look it up in the register');
  await fillField(page, 'Start year', '2021');
  const bestUnit = page
    .getByRole('group', { name: 'Systems near you' })
    .getByRole('button')
    .first();
  await auditScreen(page, 'wizard-register');

  await bestUnit.click();

  await expect(
    getVisibleText(page, 'You typed 10 kWp, but the register has 9.84 kWp.'),
  ).toBeVisible();
  await pressButton(page, 'Next');
  await getSitePlan(page).waitFor();
  await saveFromRoofsStep(page);
  await openSystemDetails(page, 'My roof');
  await expect(
    page.getByRole('button', { name: /^Name and power/ }),
  ).toContainText(
    '9.84 kWp · limited to 8.2 kW · since 18 June 2021 · Register no. SEE000000000002',
  );
});

test('failed look-ups say so and leave the manual path open', async ({
  page,
}) => {
  await page.route(/\/v1\/(area|register)/, route => route.abort());
  await pressButton(page, 'Add system');

  await fillField(page, 'Address', DEMO_ADDRESS);
  await expect(
    getVisibleText(page, 'The street search is unavailable'),
  ).toBeVisible();
  await pressButton(page, 'Next');
  await pressButton(page, 'Look it up in the register');
  await expect(
    getVisibleText(page, 'The register is unavailable'),
  ).toBeVisible();
  await fillField(page, 'Power (kWp)', '10');
  await pressButton(page, 'Next');

  await expect(page.getByRole('combobox', { name: 'Direction' })).toBeVisible();
});

test('the data sources credit the imported files', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await openTab(page, 'Settings');

  await pressButton(page, /^Data sources/);

  await expect(
    getVisibleText(page, /Bayerische Vermessungsverwaltung/),
  ).toHaveCount(2);
});

test.describe('with a device position', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 49.790144, longitude: 9.95 },
  });

  test('the roof step does not pass while the buildings are loading', async ({
    page,
  }) => {
    await page.route(/\/v1\/area/, () => undefined);
    await pressButton(page, 'Add system');
    await pressButton(page, 'Use my position');
    await getVisibleText(page, 'Your current position is used.').waitFor();
    await pressButton(page, 'Next');
    await fillField(page, 'Power (kWp)', '10');
    await pressButton(page, 'Next');
    await getVisibleText(page, 'Looking for your roof').waitFor();

    await pressButton(page, 'Next');
    await pressButton(page, 'Describe the roof myself');

    await expect(
      page.getByRole('combobox', { name: 'Direction' }),
    ).toBeVisible();
  });
});
