import type { Channel, Timestamped } from './channel';
import { cacheReading, createChannel, readWithTimestamp } from './channel';
import type { IdentityCheck } from './deviceIdentity';
import { createIdentityCheck, NO_IDENTITY_CHECK } from './deviceIdentity';
import type { InverterDriver, InverterEnvironment } from './driver';
import type { HistoryPage, HistoryQuery } from './history';
import { getLogDate, readHistoryPage } from './history';
import { hashText, runUnlessRejected } from './passwordGuard';
import type { PowerFlow, Snapshot } from './readings';
import { requireFiniteValues } from './replies';

/** Holds no session between reads, so it needs no closing. */
export interface InverterConnection extends IdentityCheck {
  readSnapshot: () => Promise<Timestamped<Snapshot>>;
  /** The powers alone, with as few requests as possible: for live views. */
  readPowerFlow: () => Promise<Timestamped<PowerFlow>>;
  /** Pages run from new to old. Resolves to null if there is no log. */
  readHistoryPage: (query: HistoryQuery) => Promise<HistoryPage | null>;
  /** Lets a rejected password be sent again. Only for the owner's request. */
  allowPasswordRetry: () => Promise<void>;
  /** Removes what the client keeps for this device in the secret store. */
  deleteSecrets: () => Promise<void>;
}

/** One make at one origin, with the channels that all callers share. */
export interface Device {
  driver: InverterDriver;
  origin: string;
  liveChannel: Channel;
  logChannel: Channel;
}

export const createDevice = (
  driver: InverterDriver,
  origin: string,
  environment: InverterEnvironment,
): Device => {
  const { rateLimit, logRateLimit } = driver.descriptor;
  const liveChannel = createChannel(origin, rateLimit, environment);
  const logChannel = logRateLimit
    ? createChannel(origin, logRateLimit, environment)
    : liveChannel;
  return { driver, origin, liveChannel, logChannel };
};

/** Subject to the same polling limit as the readings. */
const createIdentityReader = (
  { descriptor, readIdentity }: InverterDriver,
  { runExclusive, sendRequest }: Channel,
  now: () => number,
): (() => Promise<string | null>) => {
  const readCached = cacheReading<{ identity: string | null }>(
    () =>
      runExclusive(async () => ({
        identity: (await readIdentity?.(sendRequest)) ?? null,
        timestampMs: now(),
      })),
    descriptor.pollIntervalMs,
    now,
  );
  return async () => (await readCached()).identity;
};

export const createConnection = (
  { driver, origin, liveChannel, logChannel }: Device,
  password: string | null,
  environment: InverterEnvironment,
): InverterConnection => {
  const { now, secretStore } = environment;
  // The keystore allows neither ":" nor "/" in a key.
  const keyPrefix = `inverter.${hashText(driver.descriptor.displayName + origin)}`;
  const secretKey = `${keyPrefix}.secret`;
  const rejectionKey = `${keyPrefix}.rejected`;
  const identityKey = `${keyPrefix}.identity`;
  const reader = driver.createReader({
    ...environment,
    sendRequest: liveChannel.sendRequest,
    sendLogRequest: logChannel.sendRequest,
    password,
    secretKey,
  });

  const runOperation = <Result>(
    channel: Channel,
    operation: () => Promise<Result>,
  ): Promise<Result> =>
    channel.runExclusive(() =>
      runUnlessRejected({ secretStore, rejectionKey, password }, operation),
    );

  const limitPolling = <Reading extends object>(
    read: () => Promise<Reading>,
  ): (() => Promise<Timestamped<Reading>>) =>
    cacheReading<Reading>(
      () =>
        runOperation(liveChannel, () =>
          readWithTimestamp(read, now).then(requireFiniteValues),
        ),
      driver.descriptor.pollIntervalMs,
      now,
    );

  const readSnapshot = limitPolling(reader.readSnapshot);

  const identityCheck =
    password !== null && driver.readIdentity
      ? createIdentityCheck(
          createIdentityReader(driver, liveChannel, now),
          secretStore,
          identityKey,
        )
      : NO_IDENTITY_CHECK;

  return {
    ...identityCheck,
    readSnapshot,
    readPowerFlow: reader.readPowerFlow
      ? limitPolling(reader.readPowerFlow)
      : readSnapshot,
    readHistoryPage: async query => {
      const logReader =
        reader.findLogReader &&
        (await runOperation(liveChannel, reader.findLogReader));
      if (!logReader) {
        return null;
      }
      return runOperation(logChannel, () =>
        readHistoryPage(logReader, query, getLogDate(now())),
      );
    },
    allowPasswordRetry: () => secretStore.deleteItem(rejectionKey),
    deleteSecrets: async () => {
      await secretStore.deleteItem(secretKey);
      await secretStore.deleteItem(rejectionKey);
      await secretStore.deleteItem(identityKey);
    },
  };
};
