import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import type { StandInHandler } from '@sonnensoll/dev/server/weather/loopbackServer';
import { handlePvgisRequest } from '@sonnensoll/dev/server/weather/pvgisStandIn';
import { startFakeUpstream } from '@sonnensoll/test/support/testServer';
import { UPSTREAM_FAULTS } from '@sonnensoll/test/support/weatherFixtures';

import {
  parseHorizonReply,
  parseMrCalcReply,
  parsePvCalcReply,
} from './parseReplies';
import { createPvgisClient } from './pvgisClient';

const COORDINATES = { lat: 54.5, lon: 11.06 };
const EAST_FACE = { tiltDeg: 35, azimuthDeg: 90 };

const startClient = async (
  handleRequest: StandInHandler,
  timeoutMs?: number,
) => {
  const { baseUrl, requestUrls, close } =
    await startFakeUpstream(handleRequest);
  onTestFinished(close);
  return {
    requestUrls,
    ...createPvgisClient({ baseUrl, timeoutMs, retryDelayMs: 1 }),
  };
};

const sendSeaError: StandInHandler = (_, response) =>
  response
    .writeHead(400)
    .end('{"message":"Location over the sea.","status":400}');

const formatPvCalcReply = (
  monthCount: number,
  monthKwh: number,
  peakPowerKw = 1,
) =>
  JSON.stringify({
    inputs: { pv_module: { peak_power: peakPowerKw } },
    outputs: {
      monthly: {
        fixed: Array.from({ length: monthCount }, (_, index) => ({
          month: index + 1,
          E_m: monthKwh,
          'H(i)_m': 100,
        })),
      },
    },
  });

test('requests an east face as aspect -90', async () => {
  const { fetchFace, requestUrls } = await startClient(handlePvgisRequest);

  await fetchFace(COORDINATES, EAST_FACE);

  expect(requestUrls.map(url => url.pathname + url.search)).toEqual([
    '/PVcalc?outputformat=json&lat=54.5&lon=11.06&angle=35&aspect=-90&peakpower=1&loss=14',
  ]);
});

test('moves a location in the sea to a neighbour on land', async () => {
  const { fetchSite } = await startClient((url, response) =>
    (url.searchParams.get('lat') === '54.49'
      ? handlePvgisRequest
      : sendSeaError)(url, response),
  );

  expect((await fetchSite(COORDINATES)).landCoordinates).toEqual({
    lat: 54.49,
    lon: 11.06,
  });
});

test('refuses a location without land nearby', async () => {
  const { fetchSite } = await startClient(sendSeaError);

  await expect(fetchSite(COORDINATES)).rejects.toMatchObject({
    code: 'location_over_sea',
  });
});

test.each([
  [400, 1],
  [429, 3],
  [529, 3],
  [200, 3],
])(
  'an empty reply with status %i leads to %i attempts',
  async (status, attemptCount) => {
    const { fetchFace, requestUrls } = await startClient((_, response) =>
      response.writeHead(status).end(),
    );

    await expect(fetchFace(COORDINATES, EAST_FACE)).rejects.toThrow();
    expect(requestUrls).toHaveLength(attemptCount);
  },
);

test.each(UPSTREAM_FAULTS)('fails when PVGIS %s', async (_, fault) => {
  const { fetchFace } = await startClient(fault, 50);

  await expect(fetchFace(COORDINATES, EAST_FACE)).rejects.toThrow(
    /timeout|hang up|status 529|invalid PVcalc/,
  );
});

test('divides the yield by the peak power of the reply', () => {
  expect(
    parsePvCalcReply(formatPvCalcReply(12, 480, 6)).monthlyKwhPerKwp,
  ).toEqual(new Array(12).fill(80));
});

test.each([
  ['a missing month', 11, 80],
  ['no yield', 12, 0],
  ['an impossible yield', 12, 5000],
])('rejects a PVcalc reply with %s', (_, monthCount, monthKwh) => {
  expect(() =>
    parsePvCalcReply(formatPvCalcReply(monthCount, monthKwh)),
  ).toThrow(/invalid PVcalc reply/);
});

test('converts horizon azimuths to compass azimuths', () => {
  const text = '{"outputs":{"horizon_profile":[{"A":-90,"H_hor":4}]}}';

  expect(parseHorizonReply(text)).toEqual([
    { azimuthDeg: 90, elevationDeg: 4 },
  ]);
});

test('every parser rejects arbitrary JSON and text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom<(text: string) => unknown>(
        parsePvCalcReply,
        parseMrCalcReply,
        parseHorizonReply,
      ),
      fc.oneof(fc.json(), fc.string()),
      (parseReply, text) => {
        expect(() => parseReply(text)).toThrow(/^invalid \w+ reply/);
      },
    ),
  );
});
