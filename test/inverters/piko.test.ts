import { expect, test } from 'vitest';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';

const readKostal = async (bodyByRoute: Record<string, unknown>) => {
  const { connection } = await connectFakeInverter(
    'kostal',
    serveFixedReplies(bodyByRoute),
  );
  return connection.readSnapshot();
};

const readPiko = (valueById: Record<number, number>) =>
  readKostal({
    '/api/dxs.json': {
      dxsEntries: Object.entries(valueById).map(([id, value]) => ({
        dxsId: Number(id),
        value,
      })),
    },
  });

const createMeasurementsXml = (
  valueByType: Record<string, number | string>,
) => {
  const elements = Object.entries(valueByType).map(
    ([type, value]) => `<Measurement Value='${value}' Type='${type}'/>`,
  );
  return `<root><Device><Measurements>${elements.join('')}</Measurements></Device></root>`;
};

const readPikoMp = (valueByType: Record<string, number | string>) =>
  readKostal({ '/measurements.xml': createMeasurementsXml(valueByType) });

test('reads a PIKO', async () => {
  const snapshot = await readPiko({
    67109120: 1900,
    33556736: 2000,
    251658753: 31_000,
    33555202: 400,
    33555203: 2000,
  });
  expect(snapshot).toMatchObject({
    pvW: 2000,
    acW: 1900,
    gridW: null,
    dcInputs: [{ powerW: 2000, voltageV: 400 }],
    yieldCounters: [{ kind: 'ac', lifetimeKwh: 31_000 }],
  });
});

test('input 3 of a PIKO BA is its battery', async () => {
  const snapshot = await readPiko({
    33555715: 500,
    33556229: 70,
    33556226: 250,
    33556238: 2,
    33556230: 0,
  });
  expect(snapshot).toMatchObject({ dcInputs: [], batteryW: -500, socPct: 70 });
});

test('reads both inputs of a PIKO MP', async () => {
  const { dcInputs } = await readPikoMp({
    DC_Voltage1: 300,
    DC_Current1: 2,
    DC_Voltage2: 200,
    DC_Current2: 1,
  });
  expect(dcInputs).toMatchObject([{ powerW: 600 }, { powerW: 200 }]);
});

test("a PIKO MP's export is negative", async () => {
  expect(await readPikoMp({ AC_Power: 1000, GridPower: 700 })).toMatchObject({
    gridW: -700,
    houseW: 300,
  });
});

test.each(['nan', '-nan'])(
  'an idle PIKO MP that sends %s has 0 W',
  async value => {
    expect(await readPikoMp({ AC_Power: value })).toMatchObject({ acW: 0 });
  },
);

test('rejects truncated XML', async () => {
  const xml = createMeasurementsXml({ AC_Power: 1000 }).split('</')[0];
  await expect(readKostal({ '/measurements.xml': xml })).rejects.toMatchObject({
    name: 'InverterError',
  });
});
