import { readSourceFiles } from '../geodata/sourceFiles';
import { readRegisterCsv } from './readRegisterCsv';
import { readRegisterXml } from './readRegisterXml';
import type { UnitRecord } from './unitRecord';

/** Reads the register's solar units. Yields `null` for each skipped record. */
export const readRegister = (path: string): AsyncGenerator<UnitRecord | null> =>
  readSourceFiles(path, /^EinheitenSolar(_\d+)?\.xml$|\.csv$/i, file =>
    /\.xml$/i.test(file.name) ? readRegisterXml(file) : readRegisterCsv(file),
  );
