import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import { startAccountServer } from '@sonnensoll/test/support/accountServer';
import { insertPushTokens } from '@sonnensoll/test/support/insertPushTokens';

import { runReceiptJob } from './receiptJob';
import { runWakeUpJob } from './wakeUpJob';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const { database, logger, getNowMs } = server;
const { push, dependencies } = server.standIns;
const getReceipts = vi.fn(dependencies.pushClient.getReceipts);
const context = {
  database,
  logger,
  getNowMs,
  pushClient: { ...dependencies.pushClient, getReceipts },
};

beforeEach(() => {
  getReceipts.mockClear();
});

/** Wakes three phones, of which one gets `error` in its receipt. */
const wakeThreePhones = async (error: string, elapsedMinutes = 15) => {
  const [failingToken] = await insertPushTokens(server, 3);
  push.failuresByToken.set(failingToken!, { reportedIn: 'receipt', error });
  await runWakeUpJob({ ...context, requestIntervalMs: 0 });
  server.advanceClock(elapsedMinutes * MS_PER_MINUTE);
  return failingToken;
};

const listTokenRows = () =>
  database.selectFrom('pushTokens').select('token').execute();

test('a DeviceNotRegistered receipt removes its token', async () => {
  const token = await wakeThreePhones('DeviceNotRegistered');

  await runReceiptJob(context);

  const rows = await listTokenRows();
  expect(rows).toHaveLength(2);
  expect(rows).not.toContainEqual({ token });
});

test('another receipt error is logged and keeps the token', async () => {
  await wakeThreePhones('InvalidCredentials');

  await runReceiptJob(context);

  expect(await listTokenRows()).toHaveLength(3);
  expect(server.getLogText()).toContain('InvalidCredentials');
});

test.each([14, 24 * 60])(
  'requests no receipt after %i minutes',
  async elapsedMinutes => {
    await wakeThreePhones('DeviceNotRegistered', elapsedMinutes);

    await runReceiptJob(context);

    expect(getReceipts).not.toHaveBeenCalled();
  },
);

test('requests each receipt once', async () => {
  await wakeThreePhones('InvalidCredentials');

  await runReceiptJob(context);
  await runReceiptJob(context);

  expect(getReceipts).toHaveBeenCalledOnce();
});

test.each([
  ['an outage', () => push.injectFault('unavailable', 1)],
  ['a malformed response', () => push.injectFault('malformedResponse', 1)],
  ['missing receipts', () => getReceipts.mockResolvedValueOnce(new Map())],
])('the next run recovers from %s', async (_, injectFault) => {
  await wakeThreePhones('DeviceNotRegistered');
  injectFault();
  await runReceiptJob(context);
  expect(await listTokenRows()).toHaveLength(3);

  await runReceiptJob(context);

  expect(await listTokenRows()).toHaveLength(2);
});
