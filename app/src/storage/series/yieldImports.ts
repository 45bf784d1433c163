import type { IsoDate } from '@sonnensoll/core/calendar';
import type { ImportedPeriod } from '@sonnensoll/core/yieldFiles';
import type { YieldQuality, YieldSpan } from '@sonnensoll/core/yields';

import type { SeriesDefinition } from '@/storage/Series';

interface ImportEntry {
  /** The Unix time of the import in milliseconds, raised until it is unique. */
  importId: number;
}

/** One imported file. Its periods count only while this record exists. */
export interface YieldImport extends ImportEntry, YieldSpan {
  importDate: IsoDate;
  fileName: string;
}

export type StoredPeriod = ImportEntry & ImportedPeriod;

type ImportRow = [
  importId: number,
  fileName: string,
  from: IsoDate,
  to: IsoDate,
  kwh: number,
];

/** A day omits `from` and `to`. */
type PeriodRow = [
  importId: number,
  kwh: number,
  qualityIndex: number,
  from?: IsoDate,
  to?: IsoDate,
];

/** The indexes are stored, so only append to this list. */
const QUALITIES: YieldQuality[] = [
  'measured',
  'estimated',
  'spread',
  'provisional',
];

const mergeEntries = <Entry extends ImportEntry>(
  local: Entry[],
  restored: Entry[],
): Entry[] => [
  ...local,
  ...restored.filter(({ importId }) =>
    local.every(entry => entry.importId !== importId),
  ),
];

/** Owner: a system's id. Lists the files imported on each date. */
export const yieldImportSeries: SeriesDefinition<YieldImport[], ImportRow[]> = {
  name: 'yieldImports',
  chunkPeriod: 'year',
  encode: imports =>
    imports.map(({ importId, fileName, from, to, kwh }) => [
      importId,
      fileName,
      from,
      to,
      kwh,
    ]),
  decode: (rows, importDate) =>
    rows.map(([importId, fileName, from, to, kwh]) => ({
      importId,
      importDate,
      fileName,
      from,
      to,
      kwh,
    })),
  merge: mergeEntries,
};

/**
 * Owner: a system's id. A date keeps the value of every import, so that each
 * can be undone. A span is stored once per year, under its first date in it.
 */
export const importedPeriodSeries: SeriesDefinition<
  StoredPeriod[],
  PeriodRow[]
> = {
  name: 'importedPeriods',
  chunkPeriod: 'year',
  encode: periods =>
    periods.map(({ importId, kwh, quality, from, to }) =>
      from === to
        ? [importId, kwh, QUALITIES.indexOf(quality)]
        : [importId, kwh, QUALITIES.indexOf(quality), from, to],
    ),
  decode: (rows, date) =>
    rows.map(([importId, kwh, qualityIndex, from = date, to = date]) => ({
      importId,
      kwh,
      quality: QUALITIES[qualityIndex] ?? 'provisional',
      from,
      to,
    })),
  merge: mergeEntries,
};
