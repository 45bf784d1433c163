import {
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
  setTier,
  setTime,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const RING_NAME = /of the expected yield/;

test.beforeEach(({ page }) => loadDemoHome(page, 'Healthy house', 'none'));

test('acceptance 7: the free tier sees the paywall on the Flow tab', async ({
  page,
}) => {
  await openTab(page, 'Flow');

  await expect(
    page.getByRole('button', { name: 'Subscribe to Premium' }),
  ).toBeVisible();
  await expect(getVisibleText(page, /\d\sk?Wh?\b/)).toHaveCount(0);
  await auditScreen(page, 'paywall');
});

test('the free tier sees raw kWh and no verdict', async ({ page }) => {
  await expect(getVisibleText(page, 'produced in this month')).toBeVisible();
  await expect(page.getByRole('img', { name: RING_NAME })).toHaveCount(0);
  await auditScreen(page, 'overview-free');
});

test('the first purchase unlocks the verdict as a trial', async ({ page }) => {
  await pressButton(page, 'Unlock with Basic');
  await pressButton(page, 'Subscribe to Basic');

  await expect(page.getByRole('img', { name: RING_NAME })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'Basic · trial until')).toBeVisible();
});

test('the Flow tab stops offering a trial that is used up', async ({
  page,
}) => {
  await openTab(page, 'Flow');
  const trialOffers = getVisibleText(page, 'The first 7 days are free');
  await expect(trialOffers).toHaveCount(3);

  await pressButton(page, 'Subscribe to Basic');

  await expect(getVisibleText(page, 'Your current plan')).toBeVisible();
  await expect(trialOffers).toHaveCount(0);
});

test('expiry locks the verdict and keeps the data', async ({ page }) => {
  await pressButton(page, 'Unlock with Basic');
  await pressButton(page, 'Subscribe to Basic');
  const ring = page.getByRole('img', { name: RING_NAME });
  const verdictText = await ring.textContent();

  await setTime(page, Date.now() + 8 * 86_400_000);
  await expect(ring).toHaveCount(0);

  await setTier(page, 'basic');
  await expect(ring).toHaveText(verdictText!);
});
