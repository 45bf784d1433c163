import { expect, test } from 'vitest';

import { listDates } from '../../calendar';
import { importKwh } from '../testSupport';
import { areShortMonths } from './shortMonths';

test.each([
  ['Monat', '01/23', '02/23'],
  ['Datum', '01/23', '02/23'],
  ['Datum', '1-23', '2-23'],
  ['Zeitraum', '01.23', '02.23'],
])('"%s" with %s and %s holds months', async (heading, first, second) => {
  const lines = [`${heading};Ertrag (kWh)`, `${second};160`, `${first};170`];
  expect(await importKwh(lines, { fileName: '2023.csv' })).toEqual({
    '2023-01-01/2023-01-31': 170,
    '2023-02-01/2023-02-28': 160,
  });
});

const DATES = listDates({ from: '2023-01-01', to: '2023-12-31' });

test.each([
  ['days as MM/DD', DATES.map(date => `${date.slice(5, 7)}/${date.slice(8)}`)],
  ['days as DD/MM', ['01/06', '02/06', '03/06']],
  ['month numbers with decimals', ['Monat', '1.00', '2.00']],
  ['numbers', ['5.23', '7.45', '11.20', '4.18']],
])('%s are not months', (_, texts) => {
  expect(areShortMonths(texts)).toBe(false);
});
