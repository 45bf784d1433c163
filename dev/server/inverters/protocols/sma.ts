import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import {
  GERMAN_TIME_ZONE,
  getUtcOffsetMs,
  MS_PER_DAY,
} from '@sonnensoll/core/calendar';

import type { DeviceHandler } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { listDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';

const DEVICE_ID = '0199-B3000001';
const MAX_SESSION_COUNT = 4;
const DAILY_LOG_KEY = 28_704;
const INTERVAL_RETENTION_MS = 63 * MS_PER_DAY;
const PROTECTED_PATHS = ['/dyn/getValues.json', '/dyn/getLogger.json'];

const loginSchema = z.object({ right: z.literal('usr'), pass: z.string() });
const logRequestSchema = z.object({
  key: z.number(),
  tStart: z.int(),
  tEnd: z.int(),
});

export const requireSmaLogin = (
  password: string,
  handleAuthorized: DeviceHandler,
): DeviceHandler => {
  const sessionIds = new Set<string>();

  const logIn = (body: string): object => {
    if (sessionIds.size >= MAX_SESSION_COUNT) {
      return { err: 503 };
    }
    if (loginSchema.parse(JSON.parse(body)).pass !== password) {
      return { err: 401 };
    }
    const sid = randomUUID();
    sessionIds.add(sid);
    return { result: { sid } };
  };

  return request => {
    const sid = request.query.get('sid') ?? '';
    if (request.path === '/dyn/login.json') {
      return { body: logIn(request.body) };
    }
    if (request.path === '/dyn/logout.json') {
      sessionIds.delete(sid);
      return { body: { result: { isLogin: false } } };
    }
    return PROTECTED_PATHS.includes(request.path) && !sessionIds.has(sid)
      ? { body: { err: 401 } }
      : handleAuthorized(request);
  };
};

const toEntries = (values: number[], isIdle = false): object => ({
  1: values.map(value => ({ val: isIdle ? null : Math.round(value) })),
});

const getDashboardValues = ({ powers, counters }: HomeState): object => ({
  '6100_40263F00': toEntries([powers.acW], powers.acW === 0),
  '6100_0046C200': toEntries([powers.acW], powers.acW === 0),
  '6400_00260100': toEntries([counters.acWh]),
});

const getValues = (state: HomeState): object => {
  const inputs = listDcValues(state.powers);
  const isIdle = state.powers.acW === 0;
  return {
    ...getDashboardValues(state),
    '6380_40251E00': toEntries(
      inputs.map(({ powerW }) => powerW),
      isIdle,
    ),
    '6380_40451F00': toEntries(
      inputs.map(({ voltageV }) => voltageV * 100),
      isIdle,
    ),
  };
};

const isLocalMidnight = ({ timestampMs }: HomeState): boolean =>
  (timestampMs + getUtcOffsetMs(timestampMs, GERMAN_TIME_ZONE)) % MS_PER_DAY ===
  0;

const listLogPoints = (device: SimulatedDevice, body: string): object[] => {
  const { key, tStart, tEnd } = logRequestSchema.parse(JSON.parse(body));
  const oldestIntervalMs = device.now() - INTERVAL_RETENTION_MS;
  return device
    .listRecords(tStart * 1000, tEnd * 1000)
    .filter(record =>
      key === DAILY_LOG_KEY
        ? isLocalMidnight(record)
        : record.timestampMs >= oldestIntervalMs,
    )
    .map(({ timestampMs, counters }) => ({
      t: timestampMs / 1000,
      v: Math.round(counters.acWh),
    }));
};

export const createSmaHandler = (
  device: SimulatedDevice,
  password: string,
): DeviceHandler =>
  requireSmaLogin(password, ({ path, body }) => {
    switch (path) {
      case '/dyn/getDashValues.json':
        return {
          body: {
            result: { [DEVICE_ID]: getDashboardValues(device.getState()) },
          },
        };
      case '/dyn/getValues.json':
        return {
          body: { result: { [DEVICE_ID]: getValues(device.getState()) } },
        };
      case '/dyn/getLogger.json':
        return {
          body: { result: { [DEVICE_ID]: listLogPoints(device, body) } },
        };
      default:
        return NOT_FOUND;
    }
  });
