// Solar-Log stores a table as JavaScript assignments, which are parsed here
// and never evaluated: da[dx++]="31.12.08|6787;1402|13080;2722". Each field
// after the date is one inverter, and its first number is the yield.
import { assertCellCount, assertColumnCount } from '../limits';
import type { ProgressCallback } from '../progress';
import { forEachWithProgress } from '../progress';
import type { Row } from './table';
import { listCellIndexes } from './table';

const RECORD_PATTERN = /^[ \t"]*(\w+)\[\w+\+\+\] *= *["']+([^"'\n]*)["']/m;
const MONTH_ARRAY_NAME = 'mo';
const POWER_ARRAY_NAME = 'm';

export const hasScriptRecords = (text: string): boolean =>
  RECORD_PATTERN.test(text);

export const readScriptRecords = async (
  text: string,
  onProgress: ProgressCallback,
): Promise<Row[]> => {
  const arrayName = RECORD_PATTERN.exec(text)?.[1];
  const records: Row[] = [];
  await forEachWithProgress(text.split('\n'), onProgress, line => {
    const [, name, content] = RECORD_PATTERN.exec(line) ?? [];
    if (name === arrayName && content) {
      records.push(content.split('|').map(field => field.replace(/;.*/, '')));
    }
  });

  const cellIndexes = listCellIndexes(records);
  assertColumnCount(cellIndexes.length);
  assertCellCount(cellIndexes.length * records.length);
  const energyUnit = arrayName === MONTH_ARRAY_NAME ? 'Wh/month' : 'Wh';
  const unit = arrayName === POWER_ARRAY_NAME ? 'W' : energyUnit;
  return [
    cellIndexes.map(index => (index === 0 ? 'Date' : `INV ${index} (${unit})`)),
    // A shorter record predates the installation of the further inverters.
    ...records.map(record =>
      cellIndexes.map(index => record[index] ?? (record.length > 1 ? 0 : '')),
    ),
  ];
};
