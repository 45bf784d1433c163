import { expect, test } from 'vitest';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';

const LIVE_ROUTE = '/getdevdata.cgi?device=2';
const LIVE_DATA = { flg: 1, pac: 580, eto: 1000, vpv: [3000], ipv: [200] };

const readKaco = async (inverters: object[], bodyByRoute = {}) => {
  const { connection } = await connectFakeInverter(
    'kaco',
    serveFixedReplies({ '/getdev.cgi': { inv: inverters }, ...bodyByRoute }),
  );
  return connection.readSnapshot();
};

test('a LAN stick that gives 404 for all live data is read from its device list', async () => {
  expect(await readKaco([{ isn: 'A', pac: 700, eto: 1234 }])).toMatchObject({
    acW: 700,
    yieldCounters: [{ lifetimeKwh: 123.4 }],
  });
});

test('a LAN stick with neither live data nor listed totals is unsupported', async () => {
  await expect(readKaco([{ isn: 'A' }])).rejects.toMatchObject({
    reason: 'unsupportedDevice',
  });
});

test('two inverters behind one dongle add up', async () => {
  expect(
    await readKaco([{ isn: 'A' }, { isn: 'B' }], { [LIVE_ROUTE]: LIVE_DATA }),
  ).toMatchObject({
    pvW: 1200,
    acW: 1160,
    dcInputs: [{ id: 'A:1' }, { id: 'B:1' }],
    yieldCounters: [{ deviceId: 'A' }, { deviceId: 'B' }],
  });
});

test('a hybrid yields its PV counter', async () => {
  const { yieldCounters } = await readKaco([{ isn: 'A' }], {
    [LIVE_ROUTE]: LIVE_DATA,
    '/getdevdata.cgi?device=4': { ppv: 600, etopv: 1100, soc: 50 },
  });
  expect(yieldCounters).toMatchObject([{ kind: 'pv', lifetimeKwh: 110 }]);
});

test('4294967295 is no value', async () => {
  const snapshot = await readKaco([{ isn: 'A' }], {
    [LIVE_ROUTE]: { ...LIVE_DATA, pac: 4_294_967_295, eto: 4_294_967_295 },
  });
  expect(snapshot).toMatchObject({
    acW: null,
    yieldCounters: [{ lifetimeKwh: null }],
  });
});
