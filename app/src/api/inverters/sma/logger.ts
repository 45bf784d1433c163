import { z } from 'zod';

import type { DateRange } from '@sonnensoll/core/calendar';
import { MS_PER_HOUR } from '@sonnensoll/core/calendar';

import type { LogReader, LogResolution } from '@/api/inverters/driver';
import { getLogDate, getRangeBounds } from '@/api/inverters/history';
import type { SendRequest } from '@/api/inverters/http';
import { createJsonPost, LOG_LIMITS } from '@/api/inverters/http';
import { ignoreUnsupported } from '@/api/inverters/InverterError';
import { sumIntervalsByDay } from '@/api/inverters/logDays';
import {
  MS_PER_SECOND,
  sumAll,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { LogEntries, LogInterval } from '@/api/inverters/readings';
import { createLogInterval } from '@/api/inverters/readings';
import { optionalNumberSchema } from '@/api/inverters/replies';

import { callWebConnect, runInSession } from './session';
import { hasBattery, readValues } from './snapshot';

/** Two points further apart than `maxSpanMs` enclose a gap in the log. */
const SERIES = {
  day: { key: 28_704, maxSpanMs: 26 * MS_PER_HOUR },
  interval: { key: 28_672, maxSpanMs: MS_PER_HOUR },
};

/** Above the largest WebConnect inverter, so more is a counter leap. */
const MAX_POWER_W = 200_000;

/** A device that ignores summer time logs its days off local midnight. */
const CLOCK_MARGIN_MS = 2 * MS_PER_HOUR;

/** `t` is in Unix seconds, and `v` is the lifetime AC counter in Wh. */
const pointsSchema = z.array(
  z.object({ t: z.uint32(), v: optionalNumberSchema }),
);

const toIntervalsByStart = (
  points: z.infer<typeof pointsSchema>,
  maxSpanMs: number,
): Map<number, LogInterval> => {
  const intervals = new Map<number, LogInterval>();
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start?.v || !end.v) {
      return;
    }
    const startMs = start.t * MS_PER_SECOND;
    const endMs = end.t * MS_PER_SECOND;
    const yieldWh = end.v - start.v;
    const maxYieldWh = (MAX_POWER_W * (endMs - startMs)) / MS_PER_HOUR;
    if (endMs - startMs <= maxSpanMs && yieldWh >= 0 && yieldWh < maxYieldWh) {
      const yieldKwh = yieldWh / WH_PER_KWH;
      intervals.set(startMs, createLogInterval({ startMs, endMs, yieldKwh }));
    }
  });
  return intervals;
};

/** Sums the devices. `yieldKwh` is null where one of them has no value. */
const readSeries = async (
  sendInSession: SendRequest,
  range: DateRange,
  resolution: LogResolution,
): Promise<LogInterval[]> => {
  const { key, maxSpanMs } = SERIES[resolution];
  const { startMs, endMs } = getRangeBounds(range);
  const request = createJsonPost('/dyn/getLogger.json', {
    destDev: [],
    key,
    tStart: (startMs - CLOCK_MARGIN_MS) / MS_PER_SECOND,
    tEnd: (endMs + CLOCK_MARGIN_MS) / MS_PER_SECOND,
  });
  const pointsByDevice = await callWebConnect(
    sendInSession,
    { ...request, limits: { ...LOG_LIMITS, timeoutMs: 60_000 } },
    z.record(z.string(), pointsSchema),
  );
  const devices = Object.values(pointsByDevice).map(points =>
    toIntervalsByStart(points, maxSpanMs),
  );
  return [...(devices[0]?.values() ?? [])].map(interval => ({
    ...interval,
    yieldKwh: sumAll(
      devices.map(device => device.get(interval.startMs)?.yieldKwh),
    ),
  }));
};

const readEntries = async (
  sendInSession: SendRequest,
  range: DateRange,
  resolution: LogResolution,
): Promise<LogEntries> => {
  const devices = Object.values(
    (await ignoreUnsupported(readValues(sendInSession))) ?? {},
  );
  const dailySpans = await readSeries(sendInSession, range, 'day');
  const intervals =
    resolution === 'interval'
      ? await readSeries(sendInSession, range, 'interval')
      : [];

  const closedDays = dailySpans.flatMap(({ startMs, endMs, yieldKwh }) =>
    yieldKwh === null
      ? []
      : {
          date: getLogDate((startMs + endMs) / 2),
          yieldKwh,
          isPartial: endMs - startMs < 22 * MS_PER_HOUR,
        },
  );
  // The daily series lacks today until midnight.
  const lastClosedDate = closedDays[closedDays.length - 1]?.date ?? '';
  const openDays = sumIntervalsByDay(intervals)
    .filter(({ date }) => date > lastClosedDate)
    .map(day => ({ ...day, isPartial: true }));

  return {
    yieldKind: devices.some(hasBattery) ? 'acWithBattery' : 'ac',
    days: [...closedDays, ...openDays],
    intervals,
  };
};

export const createLogReader = (
  sendRequest: SendRequest,
  password: string,
): LogReader => ({
  pageDayCount: { day: 180, interval: 7 },
  readRange: (range, resolution) =>
    runInSession(sendRequest, password, sendInSession =>
      readEntries(sendInSession, range, resolution),
    ),
});
