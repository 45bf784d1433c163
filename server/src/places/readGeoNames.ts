import type { PostcodePlace } from '@sonnensoll/core/places';

import { readDelimitedRows } from '../geodata/delimitedRows';
import {
  cleanName,
  isPlausiblePosition,
  parseDecimal,
  parsePostcode,
} from '../geodata/fields';
import { readSourceFiles } from '../geodata/sourceFiles';
import { findState } from '../geodata/states';

const COLUMN_COUNT = 12;
const COLUMNS = {
  country: 0,
  postcode: 1,
  town: 2,
  stateName: 3,
  stateCode: 4,
  districtKey: 8,
  lat: 9,
  lon: 10,
  accuracy: 11,
};

const ORGANIZATION_PATTERN =
  /\b(g?GmbH|mbH|AG|KG|SE|eG|e\. ?V|Agentur|Amtsgericht|Finanzamt)\b|(bank|kasse|versicherung|verwaltung)\b/i;

/**
 * A large customer has its own postcode, listed under the company's name. Such
 * rows have no accuracy and, unlike towns, usually a numeric state code.
 */
const isLargeCustomer = (row: string[]): boolean =>
  !row[COLUMNS.accuracy] &&
  (/^\d+$/.test(row[COLUMNS.stateCode] ?? '') ||
    ORGANIZATION_PATTERN.test(row[COLUMNS.town] ?? ''));

const parsePlace = (row: string[]): PostcodePlace | null => {
  const postcode = parsePostcode(row[COLUMNS.postcode]);
  const town = cleanName(row[COLUMNS.town]);
  const position = {
    lat: parseDecimal(row[COLUMNS.lat]),
    lon: parseDecimal(row[COLUMNS.lon]),
  };
  if (
    row[COLUMNS.country]?.toUpperCase() !== 'DE' ||
    postcode === null ||
    town === '' ||
    !isPlausiblePosition(position) ||
    isLargeCustomer(row)
  ) {
    return null;
  }
  // The district key is preferred because some rows name the state in English.
  const stateKey = row[COLUMNS.districtKey]?.padStart(5, '0').slice(0, 2);
  const state =
    findState('key', stateKey)?.name ?? cleanName(row[COLUMNS.stateName]);
  return { postcode, town, state, ...position };
};

/** Reads GeoNames' postal code table. Yields `null` for each skipped row. */
export const readGeoNames = (
  path: string,
): AsyncGenerator<PostcodePlace | null> =>
  readSourceFiles(path, /^(?!readme).*\.txt$/i, async function* (file) {
    for await (const row of readDelimitedRows(file, COLUMN_COUNT)) {
      yield parsePlace(row);
    }
  });
