import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import { INVERTER_MODELS } from '@sonnensoll/dev/server/inverters/models';
import { createSimulatedDevice } from '@sonnensoll/dev/server/inverters/simulatedDevice';

import type { InverterConnection } from '@/api/inverters/device';
import { InverterError } from '@/api/inverters/InverterError';
import { inverterStateSchema } from '@/types/inverterState';

import { connectFakeInverter } from '../fakes/inverterFixture';
import { arbitraryCorruption } from '../support/textCorruption';

/** Soon after the simulators' start, so that their logs are short. */
const DEVICE_DATE = '2024-01-02';

/** Corrupts one reply of each run of `checkRead`, which may only fail with an InverterError. */
const assertCorruptionIsHandled = async (
  modelId: string,
  checkRead: (connection: InverterConnection) => Promise<void>,
) => {
  const model = INVERTER_MODELS.find(({ id }) => id === modelId)!;
  const handleRequest = model.createHandler(
    createSimulatedDevice(model.hasBattery ?? false, () =>
      Date.parse(`${DEVICE_DATE}T12:00+01:00`),
    ),
  );
  const corruptionsByRequestCount = new Map<number, (text: string) => string>();
  const { connection, environment, requests } = await connectFakeInverter(
    model.make,
    request => {
      const reply = handleRequest(request);
      const corruptText = corruptionsByRequestCount.get(requests.length);
      if (!reply || !corruptText) {
        return reply;
      }
      const { body } = reply;
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      return { ...reply, body: corruptText(text) };
    },
    model.password,
  );
  await checkRead(connection);
  const replyNumbers = fc.integer({ min: 1, max: requests.length });

  await fc.assert(
    fc.asyncProperty(
      replyNumbers,
      arbitraryCorruption,
      async (replyNumber, corruptText) => {
        corruptionsByRequestCount.clear();
        corruptionsByRequestCount.set(
          requests.length + replyNumber,
          corruptText,
        );
        await environment.sleep(MS_PER_MINUTE);
        await connection.allowPasswordRetry();
        await checkRead(connection).catch((error: unknown) => {
          if (!(error instanceof InverterError)) {
            throw error;
          }
        });
      },
    ),
    { numRuns: 20 },
  );
};

test.each(INVERTER_MODELS.map(({ id }) => id))(
  'a corrupted reply of %s is refused or gives a snapshot that can be stored',
  modelId =>
    assertCorruptionIsHandled(modelId, async connection => {
      const snapshot = await connection.readSnapshot();
      expect(inverterStateSchema.shape.snapshot.parse(snapshot)).toEqual(
        snapshot,
      );
    }),
);

test.each(['fronius-symo', 'kostal', 'sma'])(
  'a corrupted log of %s is refused or has no negative or NaN yield',
  modelId =>
    assertCorruptionIsHandled(modelId, async connection => {
      const page = await connection.readHistoryPage({
        resolution: 'interval',
        cursor: { date: DEVICE_DATE, emptyDayCount: 0 },
      });
      for (const { yieldKwh } of page?.days ?? []) {
        expect(yieldKwh).toBeGreaterThanOrEqual(0);
      }
    }),
);
