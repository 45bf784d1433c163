import { describe, expect, it } from 'vitest';

import { createHourlyLines, importKwh } from '../testSupport';

describe('daily layouts', () => {
  it.each<[string, string[]]>([
    [
      'a row of units',
      [
        'Datum;Energie pro kWp;Gesamtanlage',
        '[dd.MM.yyyy];[kWh/kWp];[kWh]',
        '13.06.2024;3,1;30,5',
        '14.06.2024;1,2;12',
      ],
    ],
    [
      'a title directly above the header',
      [
        'Export;Verbrauch und mehr',
        'Datum;Ertrag kWh',
        '13.06.2024;30,5',
        '14.06.2024;12',
      ],
    ],
    [
      'sum rows',
      [
        'Datum;Ertrag kWh',
        'Gesamt;42,5',
        '13.06.2024;30,5',
        '14.06.2024;12',
        'Juni 2024;42,5',
        'Summe 2024;42,5',
        ';42,5',
      ],
    ],
    [
      'the newest row first',
      ['Date,Yield (kWh)', '06/14/2024,12', '06/13/2024,30.5'],
    ],
    [
      'dates as formulas',
      ['Datum;Ertrag kWh', '="13.06.2024";30,5', '="14.06.2024";12'],
    ],
    [
      'units in the cells',
      [
        'Date\tGenerated\tEfficiency',
        '2024-06-13\t30.500kWh\t3.1kWh/kW',
        '2024-06-14\t12000 Wh\t1.2kWh/kW',
      ],
    ],
    [
      'year, month and day columns',
      ['Jahr;Monat;Tag;PV kWh', '2024;6;13;30,5', '2024;6;14;12'],
    ],
    ['Unix times', ['timestamp,pv_kwh', '1718229600,30.5', '1718316000,12']],
    [
      'one column per inverter',
      ['Datum;WR 1 (kWh);WR 2 (kWh)', '13.06.2024;20;10,5', '14.06.2024;8;4'],
    ],
    [
      'a total beside its trackers',
      [
        'Datum;PV Tracker 1 kWh;PV Tracker 2 kWh;PV kWh',
        '13.06.2024;20;10,5;30,5',
        '14.06.2024;8;4;12',
      ],
    ],
    [
      'one row per inverter',
      [
        'Datum;INV;Ertrag kWh',
        '13.06.2024;1;20',
        '13.06.2024;2;10,5',
        '14.06.2024;1;8',
        '14.06.2024;2;4',
      ],
    ],
    [
      'UTC timestamps as columns',
      [
        'entity_id,type,unit,2024-06-12T22:00:00.000Z,2024-06-13T22:00:00.000Z',
        'sensor.a,grid_consumption,kWh,3,4',
        'sensor.b,solar_production,kWh,30.5,12',
      ],
    ],
    [
      'a grid of days and months',
      ['Ertrag 2024 in kWh', 'Tag;Mai;Juni;Juli', '13;;30,5;', '14;;12;'],
    ],
    [
      'Solar-Log records',
      [
        'da[dx++]="14.06.24|8000;900|4000;500"',
        'da[dx++]="13.06.24|30500;4000"',
      ],
    ],
    [
      'dates whose year is in the title',
      ['Juni 2024', ' ;Ertrag kWh', '13.06.;30,5', '14.06.;12'],
    ],
    [
      'a replaced inverter',
      ['Gerät;Datum;Ertrag kWh', 'Alt;13.06.2024;30,5', 'Neu;14.06.2024;12'],
    ],
    [
      'PV yield beside inverter yield',
      [
        'Period,Inverter Yield (kWh),PV Yield (kWh)',
        '2024-06-13,29,30.5',
        '2024-06-14,12.5,12',
      ],
    ],
    [
      'a tab that marks dates as text',
      ['Date,Production (kWh)', '2024-06-13\t,30.5', '2024-06-14\t,12'],
    ],
    [
      'a repeated row',
      [
        'Datum;Ertrag kWh',
        '13.06.2024;30,5',
        '14.06.2024;12',
        '13.06.2024;30,5',
      ],
    ],
  ])('reads %s', async (_, lines) => {
    expect(await importKwh(lines)).toEqual({
      '2024-06-13': 30.5,
      '2024-06-14': 12,
    });
  });

  it('reads day numbers as columns under a title with the month', async () => {
    const days = Array.from({ length: 30 }, (_, index) => index + 1);
    const kwh = await importKwh([
      'Report 2024-06',
      `Name;${days.join(';')};Total`,
      `Energy (kWh);${days.map(day => 20 + (day % 2)).join(';')};615`,
    ]);
    expect([Object.keys(kwh).length, kwh['2024-06-03']]).toEqual([30, 21]);
  });

  it('takes the date of a day file from its name', async () => {
    const lines = ['Uhrzeit;PV (W)', ...createHourlyLines('', () => 500)];
    expect(
      await importKwh(lines, { fileName: 'Bilanz_2024_06_13.csv' }),
    ).toEqual({ '2024-06-13': 12 });
  });

  it('omits a day that one of two inverters lacks', async () => {
    const lines = [
      'Datum;WR 1 (kWh);WR 2 (kWh)',
      '13.06.2024;20;10',
      '14.06.2024;8;',
    ];
    expect(await importKwh(lines)).toEqual({ '2024-06-13': 30 });
  });
});

describe('monthly layouts', () => {
  it.each<[string, string[]]>([
    [
      'month names',
      [
        'Monat;Ertrag (kWh)',
        'November 2023;210',
        'Dez 23;90',
        'Januar 2024;150',
      ],
    ],
    [
      'first days',
      [
        'Datum;Ertrag (kWh)',
        '01.11.2023;210',
        '01.12.2023;90',
        '01.01.2024;150',
      ],
    ],
    [
      'last days',
      [
        'Datum;Ertrag (kWh)',
        '30.11.2023;210',
        '31.12.2023;90',
        '31.01.2024;150',
      ],
    ],
    [
      'a year that is stated once',
      [
        'Jahr;Monat;Ertrag (kWh)',
        '2023;Nov;210',
        ';Dez;90',
        ';Summe;300',
        '2024;Jan;150',
      ],
    ],
    [
      'years as columns',
      [
        'Erträge in kWh',
        'Monat;2023;2024;Mittel',
        'Januar;;150;150',
        'November;210;;210',
        'Dezember;90;;90',
        'Summe;300;150;',
      ],
    ],
    [
      'months as columns',
      ['kWh;Jan;Nov;Dez;Summe', '2023;;210;90;300', '2024;150;;;150'],
    ],
    [
      'Solar-Log records',
      [
        'mo[mx++]="01.01.24|150000"',
        'mo[mx++]="31.12.23|90000"',
        'mo[mx++]="01.11.23|210000"',
      ],
    ],
  ])('reads %s', async (_, lines) => {
    expect(await importKwh(lines)).toEqual({
      '2023-11-01/2023-11-30': 210,
      '2023-12-01/2023-12-31': 90,
      '2024-01-01/2024-01-31': 150,
    });
  });

  it('takes the year of bare month names from the title', async () => {
    const lines = [
      'Unsere Anlage 2023',
      'Monat;Ertrag (kWh)',
      'November;210',
      'Dezember;90',
    ];
    expect(Object.keys(await importKwh(lines))).toEqual([
      '2023-11-01/2023-11-30',
      '2023-12-01/2023-12-31',
    ]);
  });
});

it('reads one row per year', async () => {
  expect(
    await importKwh(['Jahr;Ertrag (kWh)', '2022;6500', '2023;6100']),
  ).toEqual({
    '2022-01-01/2022-12-31': 6500,
    '2023-01-01/2023-12-31': 6100,
  });
});

it('reads a sheet that changes from months to days', async () => {
  const lines = [
    'Datum;Ertrag (kWh)',
    'Mai 2024;900',
    '1.6.2024;30',
    '2.6.2024;20',
  ];
  expect(await importKwh(lines)).toEqual({
    '2024-05-01/2024-05-31': 900,
    '2024-06-01': 30,
    '2024-06-02': 20,
  });
});
