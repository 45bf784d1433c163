import type { Locator, Page } from '@playwright/test';

import { openTab, setTime } from './actions';
import { loadInverterHome } from './inverterActions';

export const getDiagram = (page: Page): Locator =>
  page.getByTestId('flow-diagram');

/** Opens the Flow tab with Premium, and reads the simulators' whole logs. */
export const openFlow = async (
  page: Page,
  simulatorIds: string[],
  nowMs: number,
): Promise<void> => {
  await setTime(page, nowMs);
  await loadInverterHome(page, simulatorIds, 'premium');
  await openTab(page, 'Flow');
};

export const openReplay = (page: Page): Promise<void> =>
  page.getByRole('radio', { name: 'Replay' }).click();

type Box = Record<'x' | 'y' | 'width' | 'height', number>;

export const getSliderBox = async (page: Page): Promise<Box> => {
  const slider = page.getByRole('slider');
  await slider.scrollIntoViewIfNeeded();
  const box = await slider.boundingBox();
  if (!box) {
    throw new Error('The hour slider is not visible');
  }
  return box;
};

/** Drags through the given fractions of the slider's width. */
export const dragSlider = async (
  page: Page,
  box: Box,
  [startFraction, ...fractions]: [number, ...number[]],
  stepCount = 2,
): Promise<void> => {
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + startFraction * box.width, y);
  await page.mouse.down();
  for (const fraction of fractions) {
    await page.mouse.move(box.x + fraction * box.width, y, {
      steps: stepCount,
    });
  }
  await page.mouse.up();
};
