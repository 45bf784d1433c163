import moment from 'moment';

import type { IsoDate } from '../calendar';

// Day first in both languages, as the date fields' placeholder says.
const FORMATS = ['DD.MM.YYYY', 'DD.MM.YY', 'YYYY.MM.DD', 'DDMMYYYY'];

/** Parses "1.3.2026", "01/03/26", "2026-03-01" or "01032026". */
export const parseTypedDate = (text: string): IsoDate | undefined => {
  const normalizedText = text
    .trim()
    .split(/[\s.,/-]+/)
    .map(part => (part.length === 1 ? `0${part}` : part))
    .join('.');
  const date = moment.utc(normalizedText, FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : undefined;
};
