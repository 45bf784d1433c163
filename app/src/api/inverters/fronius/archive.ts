import type { DateRange } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import type { DriverContext, LogReader } from '@/api/inverters/driver';
import { getLogDate } from '@/api/inverters/history';
import type { HttpRequest } from '@/api/inverters/http';
import { LOG_LIMITS } from '@/api/inverters/http';
import { ignoreErrors } from '@/api/inverters/InverterError';
import { listLoggedDays } from '@/api/inverters/logDays';
import type { LogEntries } from '@/api/inverters/readings';
import { getInputId } from '@/api/inverters/readings';

import {
  archiveSchema,
  BATTERY_INPUT_NUMBER,
  DETAIL_CHANNELS,
  listNodes,
  toDailySums,
  toIntervals,
  YIELD_CHANNEL,
} from './archiveEntries';
import { listNonGridMeterSerials } from './components';
import { isGen24, isSymoHybrid, readSiteData } from './powerFlow';
import { callSolarApi } from './solarApi';

/** A call may span 16 days, which includes a day on each side of the page. */
const PAGE_DAY_COUNT = 14;

const createArchiveRequest = (
  { from, to }: DateRange,
  seriesType: 'DailySum' | 'Detail',
  channels: string[],
): HttpRequest => ({
  path:
    `GetArchiveData.cgi?Scope=System&StartDate=${from}&EndDate=${to}&SeriesType=${seriesType}` +
    channels.map(channel => `&Channel=${channel}`).join(''),
  limits: LOG_LIMITS,
});

export const findArchiveReader = async ({
  sendRequest,
  sendLogRequest,
  now,
}: DriverContext): Promise<LogReader | null> => {
  const site = await ignoreErrors(
    ['unsupportedDevice'],
    readSiteData(sendRequest),
  );
  if (site && isGen24(site)) {
    return null;
  }
  const isHybrid = site !== null && isSymoHybrid(site);
  const nonGridSerials = await listNonGridMeterSerials(sendRequest);

  const readDailySums = async (range: DateRange): Promise<LogEntries> => {
    const archive = await callSolarApi(
      sendLogRequest,
      createArchiveRequest(range, 'DailySum', [YIELD_CHANNEL]),
      archiveSchema,
    );
    const days = toDailySums(listNodes(archive, 'inverter/'));
    return { yieldKind: 'ac', days, intervals: [] };
  };

  const readDetails = async (range: DateRange): Promise<LogEntries> => {
    // The record that closes a day is the first one of the next day.
    const to = range.to < getLogDate(now()) ? addDays(range.to, 1) : range.to;
    const archive = await callSolarApi(
      sendLogRequest,
      createArchiveRequest({ ...range, to }, 'Detail', DETAIL_CHANNELS),
      archiveSchema,
    );
    const gridMeter = listNodes(archive, 'meter:').find(
      ({ key }) => !nonGridSerials.includes(key),
    );
    const inverters = listNodes(archive, 'inverter/');
    const intervals = toIntervals(inverters, gridMeter, isHybrid);
    return {
      yieldKind: isHybrid ? 'pv' : 'ac',
      days: listLoggedDays(intervals),
      intervals,
      batteryInputIds: isHybrid
        ? inverters.map(({ key }) => getInputId(key, BATTERY_INPUT_NUMBER))
        : [],
    };
  };

  return {
    pageDayCount: { day: PAGE_DAY_COUNT, interval: PAGE_DAY_COUNT },
    // A hybrid's daily sums include what its battery took from the grid.
    readRange: (range, resolution) =>
      resolution === 'day' && !isHybrid
        ? readDailySums(range)
        : readDetails(range),
  };
};
