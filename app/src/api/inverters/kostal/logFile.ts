import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { InverterError } from '@/api/inverters/InverterError';
import { MS_PER_SECOND } from '@/api/inverters/nullableMath';

/** 31 years of operation, or the year 2001 in Unix time. */
const MIN_UNIX_SECONDS = 1_000_000_000;

export interface LogRow {
  timestampMs: number;
  /** Returns null for an empty cell or an unknown column. */
  getValue: (columnName: string) => number | null;
}

/** Row times are Unix seconds, or seconds since commissioning. */
const getTimeOriginMs = (headerLines: string[], nowMs: number): number => {
  const [, secondsText] = /Zeit:\s*(\d+)/.exec(headerLines.join('\n')) ?? [];
  if (secondsText === undefined || Number(secondsText) >= MIN_UNIX_SECONDS) {
    return 0;
  }
  const originMs = nowMs - Number(secondsText) * MS_PER_SECOND;
  return Math.round(originMs / MS_PER_MINUTE) * MS_PER_MINUTE;
};

/** Returns the rows in chronological order. `nowMs` is the request's time. */
export const parseLogFile = (text: string, nowMs: number): LogRow[] => {
  const lines = text.split('\n');
  const columnLineIndex = lines.findIndex(line => line.startsWith('Zeit\t'));
  const columnNames = lines[columnLineIndex]?.split('\t');
  if (!columnNames) {
    throw new InverterError('invalidReply', 'The log has no column row');
  }
  const indexByColumn = new Map(
    columnNames.map((name, index) => [name.trim(), index]),
  );
  const originMs = getTimeOriginMs(lines.slice(0, columnLineIndex), nowMs);

  return lines
    .slice(columnLineIndex + 1)
    .filter(line => /^ *\d{1,10}\t/.test(line))
    .map((line): LogRow => {
      const cells = line.split('\t');
      return {
        timestampMs: originMs + Number(cells[0]) * MS_PER_SECOND,
        getValue: columnName => {
          const cell = cells[indexByColumn.get(columnName) ?? -1];
          const value = parseFloat(cell ?? '');
          return Number.isFinite(value) ? value : null;
        },
      };
    })
    .sort((left, right) => left.timestampMs - right.timestampMs);
};
