import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { isInRange } from '@sonnensoll/core/calendar';

/** Describes a kind of series: one value per date, stored as a compact row. */
export interface SeriesDefinition<Value, Row = unknown> {
  /** Part of the storage key, so it must never change. */
  name: string;
  chunkPeriod: 'year' | 'month' | 'day';
  encode(value: Value): Row;
  decode(row: Row, date: IsoDate): Value;
  /** Combines a date that both phone and backup have. By default `local` stays. */
  merge?(local: Value, restored: Value): Value;
}

/** Rows by the part of their date that follows the period, such as "-03-01". */
export type Chunk = Readonly<Record<string, unknown>>;

const PERIOD_LENGTHS = { year: 4, month: 7, day: 10 };

/** Returns the date prefix that names the chunk: "2026", "2026-03" or all of it. */
export const getChunkPeriod = (
  { chunkPeriod }: SeriesDefinition<unknown>,
  date: IsoDate,
): string => date.slice(0, PERIOD_LENGTHS[chunkPeriod]);

/** Reads one owner's series. Chunks are loaded on first use. */
export class Series<Value> {
  constructor(
    private readonly definition: SeriesDefinition<Value>,
    /** The periods that have a chunk, in ascending order. */
    private readonly periods: readonly string[],
    private readonly loadChunk: (period: string) => Chunk,
  ) {}

  get(date: IsoDate): Value | undefined {
    // Most of a system's series are empty, and each is asked for every day.
    if (this.periods.length === 0) {
      return undefined;
    }
    const period = getChunkPeriod(this.definition, date);
    const row = this.loadChunk(period)[date.slice(period.length)];
    return row === undefined ? undefined : this.definition.decode(row, date);
  }

  /** Lists entries in ascending order of date: all, or those within `range`. */
  listEntries(range?: DateRange): [IsoDate, Value][] {
    const periodRange = range && {
      from: getChunkPeriod(this.definition, range.from),
      to: getChunkPeriod(this.definition, range.to),
    };
    return this.periods
      .filter(period => !periodRange || isInRange(period, periodRange))
      .flatMap(period => this.listDates(period))
      .filter(date => !range || isInRange(date, range))
      .map(date => [date, this.get(date) as Value]);
  }

  /** Returns the first and the last date, or undefined for an empty series. */
  getRange(): DateRange | undefined {
    const hasRows = (period: string): boolean =>
      this.listDates(period).length > 0;
    const firstPeriod = this.periods.find(hasRows);
    const lastPeriod = [...this.periods].reverse().find(hasRows);
    const from = firstPeriod && this.listDates(firstPeriod)[0];
    const to = lastPeriod && this.listDates(lastPeriod).at(-1);
    return from && to ? { from, to } : undefined;
  }

  private listDates(period: string): IsoDate[] {
    return Object.keys(this.loadChunk(period))
      .sort()
      .map(dateSuffix => period + dateSuffix);
  }
}
