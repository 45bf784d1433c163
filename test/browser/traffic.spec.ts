import type { Page, Request } from '@playwright/test';

import type { TestStack } from '../support/testStack';
import {
  fillField,
  getVisibleText,
  pressButton,
  setTier,
} from './support/actions';
import {
  getSitePlan,
  openPowerStep,
  saveFromRoofsStep,
  selectDemoUnit,
} from './support/detectionActions';
import { expect, test } from './support/fixtures';
import { enterMarchReadings } from './support/setupActions';

const ROUNDED_COORDINATE = /^\d+(\.\d{1,2})?$/;

const ALLOWED_PATHS = [
  '/v1/places',
  '/v1/streets',
  '/v1/area',
  '/v1/register',
  '/v1/expectation',
];

const ALLOWED_PARAMETERS: Record<string, RegExp> = {
  lat: ROUNDED_COORDINATE,
  lon: ROUNDED_COORDINATE,
  tiltDeg: /^\d{1,2}$/,
  azimuthDeg: /^\d{1,3}$/,
  from: /^\d{4}-\d\d-01$/,
  to: /^\d{4}-(02-2[89]|\d\d-3[01])$/,
  resolution: /^(day|hour)$/,
};

const BROWSER_HEADER =
  /^(accept|accept-language|origin|referer|user-agent|if-none-match|sec-.*)$/;

/** Lists each part of `request` that the privacy promise does not allow. */
const listViolations = (request: Request, { backend }: TestStack) => {
  const { origin, pathname, searchParams } = new URL(request.url());
  return [
    origin !== backend.url && `origin ${origin}`,
    !ALLOWED_PATHS.includes(pathname) && `path ${pathname}`,
    request.postData() && `body ${request.postData()}`,
    ...[...searchParams].map(
      ([name, value]) =>
        !ALLOWED_PARAMETERS[name]?.test(value) && `parameter ${name}=${value}`,
    ),
    ...Object.keys(request.headers()).map(
      name => !BROWSER_HEADER.test(name) && `header ${name}`,
    ),
  ].filter(Boolean);
};

/** Records all requests except those for the web build's own files. */
const recordRequests = (page: Page, { appUrl }: TestStack) => {
  const buildFilePattern = new RegExp(
    `^${new URL(appUrl).origin}/(assets/|_expo/|favicon)[^?]*$`,
  );
  const requests: Request[] = [];
  page.context().on('request', request => {
    if (!buildFilePattern.test(request.url())) {
      requests.push(request);
    }
  });
  return requests;
};

const expectOnlyAllowedTraffic = async (
  page: Page,
  requests: Request[],
  stack: TestStack,
) => {
  await enterMarchReadings(page);
  await expect(
    page.getByRole('img', { name: /of the expected yield/ }),
  ).toBeVisible();

  expect(requests.map(request => new URL(request.url()).pathname)).toContain(
    '/v1/expectation',
  );
  expect(requests.flatMap(request => listViolations(request, stack))).toEqual(
    [],
  );
};

test.use({
  permissions: ['geolocation'],
  // Lindenweg 7 in the demo town.
  geolocation: { latitude: 49.790144, longitude: 9.950012 },
});

test.beforeEach(({ page }) => setTier(page, 'basic'));

test('address search, register and roof detection send only rounded location, tilt, azimuth and dates', async ({
  page,
  stack,
}) => {
  const requests = recordRequests(page, stack);

  await openPowerStep(page);
  await selectDemoUnit(page);
  await pressButton(page, 'Next');
  await getSitePlan(page).waitFor();
  await saveFromRoofsStep(page);

  await expectOnlyAllowedTraffic(page, requests, stack);
  expect(
    new Set(requests.map(request => new URL(request.url()).pathname)),
  ).toEqual(new Set(ALLOWED_PATHS));
});

test('the device position and the start date stay on the phone', async ({
  page,
  stack,
}) => {
  const requests = recordRequests(page, stack);

  await pressButton(page, 'Add system');
  await pressButton(page, 'Use my position');
  await expect(
    getVisibleText(page, 'Your current position is used.'),
  ).toBeVisible();
  await pressButton(page, 'Next');
  await fillField(page, 'Power (kWp)', '6,37');
  await fillField(page, 'In operation since', '17.05.2019');
  await fillField(page, 'Power limit (kW)', '4,6');
  await selectDemoUnit(page);
  await pressButton(page, 'Next');
  await expect(getSitePlan(page)).toContainText('170°');
  await saveFromRoofsStep(page);

  await expectOnlyAllowedTraffic(page, requests, stack);
});
