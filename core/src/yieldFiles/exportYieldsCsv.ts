import Papa from 'papaparse';

import type { DailyYields } from '../yields';
import type { ExportLanguage } from './qualityLabels';
import { QUALITY_LABELS } from './qualityLabels';

interface ExportOptions {
  systemName: string;
  /** Of the headings and labels. Dates and numbers are always German. */
  language: ExportLanguage;
}

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const HEADINGS: Record<ExportLanguage, string[]> = {
  de: ['Datum', 'Tagesertrag (kWh)', 'Qualität', 'Anlage'],
  en: ['Date', 'Daily yield (kWh)', 'Quality', 'System'],
};

/** Returns one row per known day, to 1 Wh. Write the result as UTF-8. */
export const exportYieldsCsv = (
  yields: DailyYields,
  { systemName, language }: ExportOptions,
): string => {
  const rows = [...yields]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([date, { kwh, quality }]) => [
      date.split('-').reverse().join('.'),
      kwh.toFixed(3).replace('.', ','),
      QUALITY_LABELS[language][quality],
      systemName,
    ]);
  const csv = Papa.unparse([HEADINGS[language], ...rows], {
    delimiter: ';',
    // The library's default pattern misses a formula with a line break.
    escapeFormulae: /^\s*[=+\-@\t\r]/,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
};
