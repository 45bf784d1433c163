import {
  getVisibleText,
  loadDemoHome,
  pressButton,
  readFigure,
  setTier,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { addManualSystem, enterMarchReadings } from './support/setupActions';

test('acceptance 9: a start in airplane mode shows cached values with a timestamp', async ({
  page,
  stack,
}) => {
  await loadDemoHome(page, 'Healthy house', 'basic');
  const expectedKwh = await readFigure(page, 'Expected');

  // The page itself must still load, as an installed app would.
  await page.route(`${stack.backend.url}/**`, route =>
    route.abort('internetdisconnected'),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await page.reload();

  await expect(
    page.getByRole('button', { name: /You are offline/ }),
  ).toContainText(/Last updated: .*\d\d:\d\d/);
  expect(await readFigure(page, 'Expected')).toBe(expectedKwh);
  await auditScreen(page, 'overview-offline');
});

test('readings typed offline get their verdict when the connection returns', async ({
  page,
  context,
}) => {
  await setTier(page, 'basic');
  await page.route('**/v1/expectation*', route => route.abort());
  await addManualSystem(page);
  await context.setOffline(true);
  await enterMarchReadings(page);
  await expect(
    getVisibleText(page, 'Weather data for this period is still missing'),
  ).toBeVisible();
  await auditScreen(page, 'overview-no-weather');

  await page.unrouteAll();
  await context.setOffline(false);

  expect(await readFigure(page, 'Produced')).toBe(300);
});

test('a location at sea leads to the address of its system', async ({
  page,
}) => {
  await page.route('**/v1/expectation*', route =>
    route.fulfill({
      status: 422,
      json: { code: 'location_over_sea', message: 'location is over the sea' },
    }),
  );
  await addManualSystem(page);
  await enterMarchReadings(page);

  await pressButton(page, /^No solar data for “.+”/);

  await expect(getVisibleText(page, 'Where is your system?')).toBeVisible();
});
