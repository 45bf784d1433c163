import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { InverterEnvironment } from '@/api/inverters/driver';

/** Real time, with a secret store that lasts as long as the process. */
export const createNodeEnvironment = (
  secrets = new Map<string, string>(),
): InverterEnvironment => ({
  now: Date.now,
  sleep: durationMs => setTimeout(durationMs),
  getRandomBytes: byteCount => randomBytes(byteCount),
  secretStore: {
    getItem: key => Promise.resolve(secrets.get(key) ?? null),
    setItem: (key, value) => {
      secrets.set(key, value);
      return Promise.resolve();
    },
    deleteItem: key => {
      secrets.delete(key);
      return Promise.resolve();
    },
  },
});

/** The clock stands still, except that `sleep` advances it without waiting. */
export const createFakeTimeEnvironment = (
  startTime: string,
  secrets?: Map<string, string>,
): InverterEnvironment => {
  let nowMs = Date.parse(startTime);
  return {
    ...createNodeEnvironment(secrets),
    now: () => nowMs,
    sleep: durationMs => {
      nowMs += durationMs;
      return Promise.resolve();
    },
  };
};
