import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../calendar';
import { memoize } from '../collections';
import type { ParsedDate } from './dates';
import { parseDate } from './dates';

interface ParsedTime {
  /** The clock's reading, from 00:00. */
  clockMs: number;
  /** Undefined for local time. */
  utcOffsetMs: number | undefined;
}

export interface ParsedTimestamp {
  date: ParsedDate;
  time: ParsedTime | undefined;
}

type TimestampParser = (text: string) => ParsedTimestamp | undefined;

const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const TIME_START = /[\sT]\d\d?(:\d\d|\.\d\d(?![.\d]))/i;
const TIME =
  /^(\d\d?)[:.]([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?m\.?)?\s?(z|utc|gmt)?(?:([-+])(\d\d?):?(\d\d)?)?\s?(?:uhr|dst|mes?z|ces?t)?$/;

export const parseTime = (text: string): ParsedTime | undefined => {
  // Of an interval such as "10:00 - 10:15", the start is kept.
  const match = TIME.exec(
    text.toLowerCase().replace(/^(\d\d?:\d\d) ?[-–] ?\d\d?:\d\d$/, '$1'),
  );
  if (!match || Number(match[1]) > 24) {
    return undefined;
  }
  const [
    ,
    hours,
    minutes,
    seconds,
    meridiem,
    utcName,
    sign,
    offsetHours,
    offsetMinutes,
  ] = match;
  const afternoonHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hours) % 12) + afternoonHours : Number(hours);
  const offsetMs =
    (sign === '-' ? -1 : 1) *
    (Number(offsetHours ?? 0) * MS_PER_HOUR +
      Number(offsetMinutes ?? 0) * MS_PER_MINUTE);
  return {
    clockMs:
      hour * MS_PER_HOUR +
      Number(minutes) * MS_PER_MINUTE +
      Number(seconds ?? 0) * 1000,
    utcOffsetMs: (utcName ?? sign) ? offsetMs : undefined,
  };
};

/** The parser returns the same ParsedDate object for the same date text. */
export const createTimestampParser = (): TimestampParser => {
  const parseCachedDate = memoize(parseDate);
  const parseCachedTime = memoize(parseTime);
  return text => {
    const timeIndex = text.search(TIME_START);
    if (timeIndex < 0) {
      const date = parseCachedDate(text);
      return date && { date, time: undefined };
    }
    const date = parseCachedDate(text.slice(0, timeIndex));
    const time = parseCachedTime(text.slice(timeIndex + 1));
    return date && time && { date, time };
  };
};

export const isTimestamp = (text: string): boolean =>
  text !== '' && createTimestampParser()(text) !== undefined;

/** Returns "YYYY-MM-DD HH:mm:ss" in UTC, or "" if `unixMs` is out of range. */
export const formatUnixTime = (unixMs: number): string => {
  const date = new Date(Math.round(unixMs / 1000) * 1000);
  return Number.isNaN(date.getTime())
    ? ''
    : date.toISOString().slice(0, 19).replace('T', ' ');
};

/** Formats a spreadsheet's day count in the 1900 date system. */
export const formatSerialDate = (serialDays: number): string =>
  formatUnixTime(SERIAL_DATE_EPOCH_MS + serialDays * MS_PER_DAY);
