import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@sonnensoll/core/calendar';

import { getErrorMessage } from '../../getErrorMessage';
import type { Product, SeriesKey } from '../tables';
import { parseDecimal, splitFields } from './textFields';

export interface ProductFile extends SeriesKey {
  intervalMs: number;
  /**
   * Global radiation in Wh/m² by MESS_DATUM, which is the interval's end in
   * UTC (daily product: its start). Null marks a missing value.
   */
  whM2ByTimestamp: Map<number, number | null>;
}

interface ProductFormat {
  product: Product;
  valueColumn: string;
  intervalMs: number;
  /** Captures the date, and the hour and minute where the product has them. */
  timestampPattern: RegExp;
}

const PRODUCT_FORMATS: ProductFormat[] = [
  {
    product: 'duett',
    valueColumn: 'FG_DUETT',
    intervalMs: MS_PER_HOUR,
    timestampPattern: /^(\d{8})([01]\d|2[0-3])$/,
  },
  {
    product: '10min',
    valueColumn: 'GS_10',
    intervalMs: 10 * MS_PER_MINUTE,
    timestampPattern: /^(\d{8})([01]\d|2[0-3])([0-5]\d)$/,
  },
  {
    product: 'hourly',
    valueColumn: 'FG_LBERG',
    intervalMs: MS_PER_HOUR,
    timestampPattern: /^(\d{8})([01]\d|2[0-3]):([0-5]\d)$/,
  },
  {
    product: 'daily',
    valueColumn: 'FG_STRAHL',
    intervalMs: MS_PER_DAY,
    timestampPattern: /^(\d{8})$/,
  },
];

const WH_M2_PER_J_CM2 = 10_000 / 3600;
const MAX_IRRADIANCE_W_M2 = 1500;
/** A German midsummer day receives 11.7 kWh/m² above the atmosphere. */
const MAX_DAY_WH_M2 = 12_000;
const LINES_PER_EVENT_LOOP_TURN = 5000;

const createTimestampParser = ({
  timestampPattern,
}: ProductFormat): ((field?: string) => number) => {
  // Consecutive rows share their date, so it is validated once.
  let previous: { digits: string; dayStartMs: number } | undefined;
  const dateSchema = z.iso.date();

  return (field = '') => {
    const [, digits = '', hour = 0, minute = 0] =
      timestampPattern.exec(field) ?? [];
    if (digits !== previous?.digits) {
      const date = digits.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
      if (!dateSchema.safeParse(date).success) {
        throw new Error(
          `MESS_DATUM is "${field.slice(0, 20)}", expected a DWD timestamp`,
        );
      }
      previous = { digits, dayStartMs: Date.parse(date) };
    }
    return (
      previous.dayStartMs +
      Number(hour) * MS_PER_HOUR +
      Number(minute) * MS_PER_MINUTE
    );
  };
};

/** Maps the markers -999 and -9999, and impossible values, to null. */
const toWhM2 = (valueJCm2: number, intervalMs: number): number | null => {
  const whM2 = valueJCm2 * WH_M2_PER_J_CM2;
  const maxWhM2 = Math.min(
    (MAX_IRRADIANCE_W_M2 * intervalMs) / MS_PER_HOUR,
    MAX_DAY_WH_M2,
  );
  return whM2 >= 0 && whM2 <= maxWhM2 ? whM2 : null;
};

const findFormat = (columns: string[]): ProductFormat => {
  const format = PRODUCT_FORMATS.find(({ valueColumn }) =>
    columns.includes(valueColumn),
  );
  if (!format) {
    const expected = PRODUCT_FORMATS.map(({ valueColumn }) => valueColumn);
    throw new Error(
      `no global radiation column: expected a ";"-separated header line with one of ${expected.join(', ')}`,
    );
  }
  return format;
};

/** Parses a `produkt_*.txt` file. One malformed line rejects the whole file. */
export const parseProductFile = async (text: string): Promise<ProductFile> => {
  const lines = text.split('\n');
  const headerIndex = lines.findIndex(line => /MESS_DATUM/i.test(line));
  const columns = splitFields(lines[headerIndex]?.toUpperCase() ?? '');
  const format = findFormat(columns);
  const { product, valueColumn, intervalMs } = format;
  const stationIndex = columns.indexOf('STATIONS_ID');
  const timestampIndex = columns.indexOf('MESS_DATUM');
  const valueIndex = columns.indexOf(valueColumn);
  const endMarkerIndex = columns.indexOf('EOR');
  const parseTimestamp = createTimestampParser(format);

  const stationIds = new Set<number>();
  const whM2ByTimestamp: ProductFile['whM2ByTimestamp'] = new Map();
  const addRow = (fields: string[]): void => {
    const lacksEndMarker =
      endMarkerIndex >= 0 && fields[endMarkerIndex]?.toLowerCase() !== 'eor';
    if (fields.length !== columns.length || lacksEndMarker) {
      throw new Error(
        `truncated or malformed row, expected ${columns.length} complete fields`,
      );
    }
    stationIds.add(parseDecimal(fields[stationIndex], 'STATIONS_ID'));
    whM2ByTimestamp.set(
      parseTimestamp(fields[timestampIndex]),
      toWhM2(parseDecimal(fields[valueIndex], valueColumn), intervalMs),
    );
  };

  for (const [lineIndex, line] of lines.entries()) {
    if (lineIndex <= headerIndex || line.trim() === '') {
      continue;
    }
    try {
      addRow(splitFields(line));
    } catch (error) {
      throw new Error(`line ${lineIndex + 1}: ${getErrorMessage(error)}`);
    }
    // A file has up to 700,000 lines, and this process also serves requests.
    if (lineIndex % LINES_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }

  const [stationId] = stationIds;
  if (stationId === undefined || stationIds.size > 1) {
    throw new Error(`expected rows of 1 station, found ${stationIds.size}`);
  }
  return { stationId, product, intervalMs, whM2ByTimestamp };
};
