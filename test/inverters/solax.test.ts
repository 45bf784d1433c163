import { expect, test } from 'vitest';

import { connectFakeInverter } from '../fakes/inverterFixture';

const readSolax = async (
  type: number,
  wordByIndex: Record<number, number>,
  wordCount = 200,
) => {
  const Data = Array.from(
    { length: wordCount },
    (_, index) => wordByIndex[index] ?? 0,
  );
  const { connection } = await connectFakeInverter(
    'solax',
    () => ({ body: { sn: 'SXDONGLE01', type, Data } }),
    'SXDONGLE01',
  );
  return connection.readSnapshot();
};

test('firmware that refuses HTTP with 405 requires HTTPS', async () => {
  const { connection } = await connectFakeInverter(
    'solax',
    () => ({ status: 405, body: '' }),
    'SXDONGLE01',
  );
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'httpsRequired',
  });
});

test('a dongle that gives only zeros has no reading', async () => {
  await expect(readSolax(14, {})).rejects.toMatchObject({ reason: 'noData' });
});

test('a day counter that clears after sunset changes nothing', async () => {
  expect(await readSolax(14, { 80: 5000, 70: 0, 82: 0 })).toEqual(
    await readSolax(14, { 80: 5000, 70: 110, 82: 120 }),
  );
});

test('AC power is negative while a hybrid charges from the grid', async () => {
  expect(await readSolax(14, { 9: 65_036 })).toMatchObject({ acW: -500 });
});

test('an X1 Hybrid reports the charge of the battery behind its counter', async () => {
  expect(await readSolax(15, { 11: 5200, 18: 60 })).toMatchObject({
    socPct: 60,
    yieldCounters: [{ kind: 'acWithBattery' }],
  });
});

test('the lifetime counter includes its high word', async () => {
  const { yieldCounters } = await readSolax(4, { 11: 4, 12: 1 });
  expect(yieldCounters).toMatchObject([{ lifetimeKwh: 6554 }]);
});

test("the dongle's serial is its password and stays out of the snapshot", async () => {
  expect(JSON.stringify(await readSolax(4, { 11: 4 }))).not.toContain(
    'SXDONGLE01',
  );
});

test('rejects an unknown inverter type', async () => {
  await expect(readSolax(99, { 0: 2300 })).rejects.toMatchObject({
    reason: 'unsupportedDevice',
  });
});

test('rejects data that is too short for its type', async () => {
  await expect(readSolax(14, { 0: 2300 }, 20)).rejects.toMatchObject({
    reason: 'invalidReply',
  });
});
