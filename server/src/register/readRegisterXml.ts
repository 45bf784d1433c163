import type { SourceFile } from '../geodata/sourceFiles';
import { readXmlRecords } from '../geodata/xmlRecords';
import type { UnitField, UnitFields, UnitRecord } from './unitRecord';
import { parseUnit } from './unitRecord';

const RECORD_NAME = 'EinheitSolar';

const FIELDS_BY_ELEMENT = new Map<string, UnitField>([
  ['EinheitMastrNummer', 'id'],
  ['Postleitzahl', 'postcode'],
  ['Bruttoleistung', 'grossPowerKw'],
  ['Nettonennleistung', 'netPowerKw'],
  ['Leistungsbegrenzung', 'feedInCap'],
  ['Inbetriebnahmedatum', 'startDate'],
  ['AnzahlModule', 'moduleCount'],
  ['Hauptausrichtung', 'orientation'],
  ['ArtDerSolaranlage', 'kind'],
  // The name of ArtDerSolaranlage in the exports of 2023.
  ['Lage', 'kind'],
  ['EinheitBetriebsstatus', 'status'],
]);

/**
 * Free text in the export is not always well-formed, and an unterminated entity
 * would consume the following records. No field that is read has an entity.
 */
async function* removeAmpersands(
  chunks: AsyncIterable<string>,
): AsyncGenerator<string> {
  for await (const chunk of chunks) {
    yield chunk.replaceAll('&', ' ');
  }
}

/** Reads one "EinheitenSolar" file of the bulk export. */
export const readRegisterXml = (
  file: SourceFile,
): AsyncGenerator<UnitRecord | null> => {
  let fields: UnitFields = {};
  return readXmlRecords(removeAmpersands(file.readText('utf16le')), {
    rootName: 'EinheitenSolar',
    recordName: RECORD_NAME,
    handleOpenTag: name => {
      if (name === RECORD_NAME) {
        fields = {};
      }
    },
    handleCloseTag: (name, text) => {
      const field = FIELDS_BY_ELEMENT.get(name);
      if (field) {
        fields[field] = text.trim();
      }
    },
    finishRecord: () => parseUnit(fields),
  });
};
