import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fromEpochDay, MS_PER_MINUTE } from '../../calendar';
import { parseDate } from './dates';
import { findHeadingUnit, getColumnRole } from './headings';
import { parseNumber } from './numbers';
import { parseTime } from './timestamps';

describe('parseNumber', () => {
  it.each([
    ['de-DE', ','],
    ['en-US', '.'],
    ['de-CH', '.'],
    ['fr-FR', ','],
  ] as const)('reads any number in %s notation', (locale, mark) => {
    const format = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2e9 }), thousandths => {
        expect(
          parseNumber(format.format(thousandths / 1000))?.values[mark],
        ).toBe(thousandths / 1000);
      }),
    );
  });

  it('reads a unit within the cell', () => {
    expect(parseNumber('12,5 kWh')).toMatchObject({
      values: { ',': 12.5 },
      unit: 'kWh',
    });
  });

  it.each([
    '−17.2',
    '(17.2)',
    '17,2-',
    '17.2−',
    '(17,2 kWh)',
    '(17.2) kWh',
    '17,2- kWh',
  ])('reads "%s" as negative', text => {
    expect(parseNumber(text)?.values['.']).toBe(-17.2);
  });

  it.each([
    '',
    '--',
    'NaN',
    '01.03.24',
    '1,2,3',
    '12 5',
    '0x10',
    '12%',
    '(kWh)',
    '(-17)',
    '(17',
    '17,-',
    '10-12',
  ])('rejects "%s"', text => {
    expect(parseNumber(text)).toBeUndefined();
  });
});

describe('parseDate', () => {
  it.each([
    '05.03.2024',
    '5.3.24',
    '2024-03-05',
    '2024/3/5',
    '20240305',
    'Di, 05.03.2024',
    '5. März 2024',
    '05-Mar-24',
    'March 5, 2024',
    'Dienstag, 5. Mrz. 2024',
  ])('reads the day "%s"', text => {
    expect(fromEpochDay(parseDate(text)!.epochDays.dayFirst!)).toBe(
      '2024-03-05',
    );
  });

  it.each(['2024-03', '03.2024', '3/2024', 'Mrz 24', 'Maerz 2024', '202403'])(
    'reads the month "%s"',
    text => {
      const { precision, epochDays } = parseDate(text)!;
      expect([precision, fromEpochDay(epochDays.dayFirst!)]).toEqual([
        'month',
        '2024-03-01',
      ]);
    },
  );

  it.each(['31.02.2024', '2024-13-01', 'Summe 2024', '2024', '12.5'])(
    'rejects "%s"',
    text => {
      expect(parseDate(text)).toBeUndefined();
    },
  );
});

describe('parseTime', () => {
  it.each([
    ['12.15 AM', 15],
    ['12:15 PM', 735],
    ['24:00', 1440],
    ['10:00 - 10:15', 600],
  ])('reads "%s"', (text, minutes) => {
    expect(parseTime(text)?.clockMs).toBe(minutes * MS_PER_MINUTE);
  });
});

describe('headings', () => {
  it.each([
    ['Gesamt Erzeugung [Wh]', 'generation'],
    ['EacToday(kWh)', 'generation'],
    ['Photovoltaik', 'generation'],
    ['Energie (Wh)', 'generic'],
    ['PV Einspeisung', 'feedIn'],
    ['Theoretical Yield (kWh)', 'other'],
    ['Ertrag [kWh/kWp]', 'other'],
    ['PV-Eigenverbrauch', 'other'],
    ['Sauna (kWh)', 'unknown'],
  ])('gives "%s" the role %s', (heading, role) => {
    expect(getColumnRole(heading)).toBe(role);
  });

  it.each([
    ['prod_kwh', 'kWh'],
    ['yieldKWh', 'kWh'],
    ['PV-Ertrag(W)', 'W'],
    ['Wärme', undefined],
    ['Dach 10 kW', undefined],
  ])('finds in "%s" the unit %s', (heading, unit) => {
    expect(findHeadingUnit(heading)).toBe(unit);
  });
});

it.each(['1.705E+02', '1,705E+02'])('reads %s without ambiguity', text => {
  expect(parseNumber(text)?.values).toEqual({ '.': 170.5, ',': 170.5 });
});
