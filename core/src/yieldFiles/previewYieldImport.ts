import type { DateRange, IsoDate } from '../calendar';
import { GERMAN_TIME_ZONE } from '../calendar';
import { groupBy } from '../collections';
import { sumBy } from '../math';
import type { Conversion } from './conversion/convertSamples';
import { convertSamples, getRowRange } from './conversion/convertSamples';
import { listBoundaryQuestions } from './conversion/listBoundaryQuestions';
import { listConfirmations } from './conversion/listConfirmations';
import { createTimeResolver } from './conversion/localTime';
import type { Period } from './conversion/period';
import { selectPeriodsInRange } from './conversion/period';
import { readSamples } from './conversion/readSamples';
import type { ImportedYields } from './conversion/summarizeYields';
import { summarizeYields } from './conversion/summarizeYields';
import { resolveMapping } from './mapping/resolveMapping';
import type { YieldMapping } from './mapping/yieldMapping';
import type { YieldColumn, YieldFile } from './openYieldFile';
import type { ProgressCallback } from './progress';
import { ignoreProgress, scaleProgress } from './progress';
import type { ConfirmationQuestion, YieldQuestion } from './questions';

export interface PreviewOptions {
  /** Only what the user chose. The other fields are detected again. */
  choices?: Partial<YieldMapping>;
  confirmedCodes?: ConfirmationQuestion['code'][];
  /** Only days and spans entirely within it are imported. */
  range?: DateRange;
  /** The system's power, for the plausibility checks. */
  kwp?: number;
  /**
   * Periods that end on this date or later are incomplete. With `kwp`, it also
   * enables the questions about an incomplete first or last period.
   */
  today?: IsoDate;
  timeZone?: string;
  onProgress?: ProgressCallback;
}

export interface YieldPreview {
  mapping: Partial<YieldMapping>;
  /** `yields` may be stored only if there are none. */
  questions: YieldQuestion[];
  /** Undefined while `mapping` is incomplete. */
  yields: ImportedYields | undefined;
}

/** A period that one of the columns lacks is incomplete. */
const addColumns = (conversions: Conversion[]): Period[] => {
  const groups = groupBy(
    conversions.flatMap(({ periods }) => periods),
    ({ from, to }) => `${from} ${to}`,
  );
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, periods]) => ({
      ...periods[0],
      kwh: sumBy(periods, ({ kwh }) => kwh),
      isComplete:
        periods.length === conversions.length &&
        periods.every(({ isComplete }) => isComplete),
    }));
};

const markRunningPeriods = (
  periods: Period[],
  today: IsoDate | undefined,
): Period[] =>
  periods.map(period =>
    today && period.to >= today ? { ...period, isComplete: false } : period,
  );

const getFileRange = (
  columns: YieldColumn[],
  { dateOrder, kind, rowPeriod }: YieldMapping,
  timeZone: string,
): DateRange => {
  const resolveTime = createTimeResolver(timeZone);
  let firstEpochDay = Infinity;
  let lastEpochDay = -Infinity;
  for (const rows of new Set(columns.map(({ series }) => series.rows))) {
    rows.forEach(({ date, time }) => {
      const writtenDay = date.epochDays[dateOrder];
      if (writtenDay !== undefined) {
        const epochDay =
          time?.utcOffsetMs === undefined
            ? writtenDay
            : resolveTime(writtenDay, time).epochDay;
        firstEpochDay = Math.min(firstEpochDay, epochDay);
        lastEpochDay = Math.max(lastEpochDay, epochDay);
      }
    });
  }
  const coveredPeriod = kind === 'counter' ? 'day' : rowPeriod;
  return {
    from: getRowRange({ epochDay: firstEpochDay }, coveredPeriod).from,
    to: getRowRange({ epochDay: lastEpochDay }, coveredPeriod).to,
  };
};

/**
 * Proposes a mapping for `file` and applies it. Call it again with each answer
 * or change in `options`; the file is not parsed again.
 */
export const previewYieldImport = async (
  file: YieldFile,
  options: PreviewOptions = {},
): Promise<YieldPreview> => {
  const {
    choices = {},
    confirmedCodes = [],
    range,
    kwp,
    today,
    timeZone = GERMAN_TIME_ZONE,
    onProgress = ignoreProgress,
  } = options;
  const { mapping, question } = resolveMapping(file, choices);
  if (question) {
    return { mapping, questions: [question], yields: undefined };
  }

  const columns = file.columns.filter(({ id }) =>
    mapping.columnIds.includes(id),
  );
  const conversions: Conversion[] = [];
  for (const [index, { series }] of columns.entries()) {
    const { samples, skippedRows } = await readSamples(
      series,
      mapping,
      timeZone,
      scaleProgress(onProgress, index, columns.length),
    );
    const conversion = convertSamples(samples, mapping, kwp);
    conversions.push({
      ...conversion,
      skippedRows: skippedRows.concat(conversion.skippedRows),
    });
  }
  const periods = markRunningPeriods(addColumns(conversions), today);
  const fileRange = getFileRange(columns, mapping, timeZone);
  const total: Conversion = {
    periods: selectPeriodsInRange(periods, range),
    skippedRows: conversions.flatMap(({ skippedRows }) => skippedRows),
    counterBreakCount: sumBy(
      conversions,
      ({ counterBreakCount }) => counterBreakCount,
    ),
  };
  return {
    mapping,
    questions: [
      ...listConfirmations(total, kwp),
      ...(kwp && today
        ? listBoundaryQuestions(periods, kwp, range ?? fileRange, mapping)
        : []),
    ].filter(({ code }) => !confirmedCodes.includes(code)),
    yields: summarizeYields(total, fileRange, kwp),
  };
};
