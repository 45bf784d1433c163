import type { Page } from '@playwright/test';

import { getVisibleText, loadDemoHome, pressButton } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { openRoofsStep, saveFromRoofsStep } from './support/detectionActions';
import { expect, test } from './support/fixtures';
import { openSystemDetails } from './support/setupActions';

const IDLE_DURATION_MS = 300;

const getHouseView = (page: Page) =>
  page.getByRole('img', { name: 'Your house in 3D' });

/** Counts draw calls, and keeps the context of the last one. */
const spyOnDrawCalls = (page: Page) =>
  page.evaluateHandle(() => {
    const spy: { callCount: number; context?: WebGL2RenderingContext } = {
      callCount: 0,
    };
    const { drawArrays } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawArrays = function (...args) {
      spy.callCount += 1;
      spy.context = this;
      drawArrays.apply(this, args);
    };
    return spy;
  });

const openHouse = async (page: Page, systemName: string) => {
  const spy = await spyOnDrawCalls(page);
  await openSystemDetails(page, systemName);
  await pressButton(page, /^House & Sun/);
  await page.waitForFunction(({ callCount }) => callCount > 0, spy);
  return spy;
};

const expectPictureToChange = async (
  page: Page,
  performAction: () => Promise<void>,
) => {
  const previousImage = await getHouseView(page).screenshot();
  await performAction();
  await expect
    .poll(async () =>
      previousImage.equals(await getHouseView(page).screenshot()),
    )
    .toBe(false);
};

test('the detected building is shown offline after a restart', async ({
  page,
}) => {
  await openRoofsStep(page);
  await saveFromRoofsStep(page);
  await page.route(/\/v1\//, route => route.abort());
  await page.reload();

  await openHouse(page, 'My roof');
  await page.getByRole('radio', { name: '21 June' }).click();

  await expect(
    getVisibleText(page, 'comes from official 3D data'),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^Sunrise: 05:1[12]/ }),
  ).toBeVisible();
  await auditScreen(page, 'house');
});

test('both sliders and a drag change the picture', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await openHouse(page, 'Haus');
  const view = getHouseView(page);
  const moveSlider = (name: string) =>
    page.getByRole('slider', { name }).click({ position: { x: 80, y: 10 } });
  await page.getByRole('slider', { name: 'Date' }).click();
  await page.getByRole('slider', { name: 'Time' }).click();

  await expectPictureToChange(page, () => moveSlider('Date'));
  await expectPictureToChange(page, () => moveSlider('Time'));
  await expectPictureToChange(page, () =>
    view.dragTo(view, { targetPosition: { x: 20, y: 160 }, steps: 4 }),
  );
});

test('nothing is drawn while idle', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  const spy = await openHouse(page, 'Haus');
  const getCallCount = async () => {
    await page.waitForTimeout(IDLE_DURATION_MS);
    return spy.evaluate(({ callCount }) => callCount);
  };

  expect(await getCallCount()).toBe(await getCallCount());
});

test('three and the GL context exist only while needed', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  const isThreeLoaded = () => page.evaluate(() => '__THREE__' in window);
  expect(await isThreeLoaded()).toBe(false);

  const spy = await openHouse(page, 'Haus');
  expect(await isThreeLoaded()).toBe(true);

  await pressButton(page, 'Back');
  await expect
    .poll(() => spy.evaluate(({ context }) => context?.isContextLost()))
    .toBe(true);
});

test('without GL, sunrise and sunset remain', async ({ page }) => {
  await loadDemoHome(page, 'Healthy house', 'none');
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
    // React logs each error that a boundary catches.
    console.error = () => undefined;
  });
  await openSystemDetails(page, 'Haus');

  await pressButton(page, /^House & Sun/);

  await expect(getVisibleText(page, 'No 3D view on this device')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Sunset: \d/ })).toBeVisible();
});
