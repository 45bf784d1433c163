import { fillField, getVisibleText, pressButton } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { fillWizardUntilSource, TEST_ADDRESS } from './support/setupActions';

test('going back through the wizard loses nothing', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Sonnensoll' })).toBeVisible();
  await auditScreen(page, 'welcome');
  await fillWizardUntilSource(page, { kwp: '9,84' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Power (kWp)' })).toHaveValue(
    '9,84',
  );
  await auditScreen(page, 'wizard-power');
  await pressButton(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(
    TEST_ADDRESS,
  );
  await auditScreen(page, 'wizard-address');

  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('Discard your input?');
});

test('the shares of the faces must add up to the power', async ({ page }) => {
  await fillWizardUntilSource(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a roof face');

  await fillField(
    page.getByRole('group', { name: 'Roof face 2' }),
    'Share (kWp)',
    '4',
  );
  await pressButton(page, 'Next');

  await expect(
    getVisibleText(
      page,
      'The shares add up to 7 kWp, but the system has 6 kWp.',
    ),
  ).toBeVisible();
  await auditScreen(page, 'wizard-roofs');
});

test('an address without a known place does not pass', async ({ page }) => {
  await pressButton(page, 'Add system');
  await fillField(page, 'Address', 'Xyzzyplatz 1');
  await pressButton(page, 'Next');

  await expect(
    getVisibleText(page, 'Please choose one of the suggested places'),
  ).toBeVisible();
});

test.describe('with location access', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.8566, longitude: 2.3522 },
  });

  test('a position outside Germany is refused', async ({ page }) => {
    await pressButton(page, 'Add system');
    await pressButton(page, 'Use my position');

    await expect(
      getVisibleText(page, 'You are not in Germany right now'),
    ).toBeVisible();
  });
});
