import { expect, test } from 'vitest';

import {
  createDailyLines,
  createHourlyLines,
  importKwh,
  previewContent,
} from '../testSupport';

test.each([
  ['Ertrag (kWh)', [30, 0, 28, 22]],
  ['Zählerstand (kWh)', [1000, 1030, 1052, 1080]],
])(
  'negative values under "%s" give the same yields',
  async (heading, values) => {
    const importValues = (sign: number) =>
      importKwh([
        `Datum;${heading}`,
        ...createDailyLines(values.map(value => sign * value)),
      ]);
    expect(await importValues(-1)).toEqual(await importValues(1));
  },
);

test.each([
  ['(17.2)', '(20.5)'],
  ['17,2-', '20,5-'],
])('generation written as %s is imported', async (first, second) => {
  expect(
    await importKwh([
      'Datum;Tagesertrag (kWh)',
      `13.06.2024;${first}`,
      `14.06.2024;${second}`,
    ]),
  ).toEqual({ '2024-06-13': 17.2, '2024-06-14': 20.5 });
});

test('positive standby power beside negative generation is zero', async () => {
  const lines = createHourlyLines(
    '1.6.2024',
    hour => ({ 12: -2000, 13: -3000 })[hour] ?? 5,
  );
  expect(await importKwh(['Zeit;PV-Leistung (W)', ...lines])).toEqual({
    '2024-06-01': 5,
  });
});

test('the standby power of a dead inverter is not generation', async () => {
  const lines = createHourlyLines('1.6.2024', hour => -20 - hour);
  expect(
    await previewContent(['Zeit;PV-Leistung (W)', ...lines]),
  ).toMatchObject({
    questions: [{ code: 'unreadableRows', count: 24 }],
    yields: { days: [] },
  });
});

test('a marker for missing values does not reverse the sign', async () => {
  const lines = createDailyLines([-9999, -9999, -9999, 30]);
  expect(
    await previewContent(['Datum;Tagesertrag (kWh)', ...lines]),
  ).toMatchObject({
    questions: [{ code: 'unreadableRows' }],
    yields: { importedKwh: 30 },
  });
});
