import { readDelimitedRows } from '../geodata/delimitedRows';
import { cleanName, parsePostcode } from '../geodata/fields';
import type { SourceFile } from '../geodata/sourceFiles';
import type { UnitField, UnitFields, UnitRecord } from './unitRecord';
import { parseUnit } from './unitRecord';

const COLUMN_NAMES: Record<UnitField, string> = {
  id: 'MaStR-Nr. der Einheit',
  postcode: 'Postleitzahl',
  grossPowerKw: 'Bruttoleistung der Einheit',
  netPowerKw: 'Nettonennleistung der Einheit',
  feedInCap: 'Leistungsbegrenzung',
  startDate: 'Inbetriebnahmedatum der Einheit',
  moduleCount: 'Anzahl der Solar-Module',
  orientation: 'Hauptausrichtung der Solar-Module',
  kind: 'Art der Solaranlage',
  status: 'Betriebs-Status',
};

/** The export also lists batteries and other generators. */
const ENERGY_SOURCE_COLUMN = 'Energieträger';

const REQUIRED_COLUMNS = [
  COLUMN_NAMES.id,
  COLUMN_NAMES.postcode,
  COLUMN_NAMES.grossPowerKw,
  ENERGY_SOURCE_COLUMN,
];

const parseHeader = (row: string[]): string[] => {
  const header = row.map(name => cleanName(name).toLowerCase());
  const missingName = REQUIRED_COLUMNS.find(
    name => !header.includes(name.toLowerCase()),
  );
  if (missingName) {
    throw new Error(`the header row lacks the column "${missingName}"`);
  }
  return header;
};

/** Converts "31.7.2009" to "2009-07-31", and returns other text unchanged. */
const convertGermanDate = (text = ''): string =>
  /^\d\d?\.\d\d?\.\d{4}$/.test(text)
    ? text
        .split('.')
        .map(part => part.padStart(2, '0'))
        .reverse()
        .join('-')
    : text;

const parseRow = (header: string[], row: string[]): UnitRecord | null => {
  const getField = (columnName: string): string =>
    cleanName(row[header.indexOf(columnName.toLowerCase())]);
  if (!/^Solare/i.test(getField(ENERGY_SOURCE_COLUMN))) {
    return null;
  }
  const fields: UnitFields = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([field, name]) => [
      field,
      getField(name),
    ]),
  );
  return parseUnit({
    ...fields,
    postcode: parsePostcode(fields.postcode) ?? '',
    startDate: convertGermanDate(fields.startDate),
  });
};

/** Reads the CSV export of the register's website. */
export async function* readRegisterCsv(
  file: SourceFile,
): AsyncGenerator<UnitRecord | null> {
  let header: string[] | undefined;
  for await (const row of readDelimitedRows(file, REQUIRED_COLUMNS.length)) {
    if (header) {
      yield parseRow(header, row);
    } else if (row.filter(Boolean).length >= REQUIRED_COLUMNS.length) {
      header = parseHeader(row);
    }
  }
}
