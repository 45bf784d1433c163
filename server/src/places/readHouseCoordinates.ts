import type { Coordinates } from '@sonnensoll/core/location';
import type { Address } from '@sonnensoll/core/roofs';

import { readDelimitedRows } from '../geodata/delimitedRows';
import { parseDecimal } from '../geodata/fields';
import type { SourceFile } from '../geodata/sourceFiles';
import type { State } from '../geodata/states';
import { findState } from '../geodata/states';
import { convertFromUtm, isUtmZone } from '../geodata/utm';
import { parseAddress } from './addressRecord';

/** HK-DE 5. North Rhine-Westphalia has a date where `postplz` would be. */
const VERSION_5_COLUMNS =
  'nba oid qua landschl land regbezschl regbez kreisschl kreis gmdschl gmd ottschl ott strschl str hnr adz zone ostwert nordwert postplz'.split(
    ' ',
  );

const MIN_COLUMN_COUNT = 20;
const ZONE_PREFIX_FACTOR = 1_000_000;

type GetField = (columnName: string) => string | undefined;

const parsePosition = (getField: GetField): Coordinates | null => {
  const zone = parseDecimal(getField('zone'));
  const eastingM = parseDecimal(getField('ostwert')) % ZONE_PREFIX_FACTOR;
  const northingM = parseDecimal(getField('nordwert'));
  return isUtmZone(zone) && Number.isFinite(eastingM + northingM)
    ? convertFromUtm(zone, [eastingM, northingM])
    : null;
};

const parseRow = (getField: GetField): (Address & { state?: State }) | null => {
  const state = findState('key', getField('landschl')?.padStart(2, '0'));
  const position = parsePosition(getField);
  const hasArtificialNumber = state?.code === 'BW' && getField('qua') === 'C';
  if (position === null || hasArtificialNumber) {
    return null;
  }
  const address = parseAddress(
    {
      street: getField('str'),
      houseNumber: getField('hnr'),
      suffix: getField('adz'),
      postcode: getField('postplz'),
      town: getField('gmd'),
    },
    position,
  );
  return address && { state, ...address };
};

/** Reads official house coordinates (HK-DE), with or without a header row. */
export async function* readHouseCoordinates(
  file: SourceFile,
): AsyncGenerator<ReturnType<typeof parseRow>> {
  let columnNames = VERSION_5_COLUMNS;
  for await (const row of readDelimitedRows(file, MIN_COLUMN_COUNT)) {
    if (row.some(field => /^ostwert$/i.test(field))) {
      columnNames = row.map(field => field.toLowerCase());
    } else {
      yield parseRow(columnName => row[columnNames.indexOf(columnName)]);
    }
  }
}
