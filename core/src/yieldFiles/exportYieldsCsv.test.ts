import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from '../calendar';
import type { DailyYields } from '../yields';
import { exportYieldsCsv } from './exportYieldsCsv';
import { previewContent } from './testSupport';

const ONE_DAY: DailyYields = new Map([
  ['2024-06-01', { kwh: 21.5, quality: 'spread' }],
]);

it('writes CSV for a German spreadsheet', () => {
  expect(
    exportYieldsCsv(ONE_DAY, { systemName: 'Haus; Hof', language: 'de' }),
  ).toBe(
    '\ufeffDatum;Tagesertrag (kWh);Qualität;Anlage\r\n01.06.2024;21,500;verteilt;"Haus; Hof"\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n+1'])(
  'writes the name %j as text',
  systemName => {
    expect(exportYieldsCsv(ONE_DAY, { systemName, language: 'en' })).toContain(
      `;"'${systemName}"`,
    );
  },
);

it('imports any export unchanged', async () => {
  const day = fc.record({
    date: fc
      .integer({ min: 0, max: 800 })
      .map(offset => addDays('2022-01-01', offset)),
    kwh: fc.integer({ min: 0, max: 250_000 }).map(wh => wh / 1000),
    quality: fc.constantFrom('measured', 'estimated', 'spread', 'provisional'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(day, {
        selector: ({ date }) => date,
        minLength: 1,
        maxLength: 40,
      }),
      fc.oneof(
        fc.string(),
        fc.constantFrom('2', '1.5', '12:00', '1.6.2020', '9.8 kW', 'Verbrauch'),
      ),
      fc.constantFrom('de', 'en'),
      async (days, systemName, language) => {
        const csv = exportYieldsCsv(
          new Map(days.map(entry => [entry.date, entry])),
          { systemName, language },
        );
        const { yields } = await previewContent(csv);
        expect(yields?.days).toEqual(
          [...days].sort((a, b) => a.date.localeCompare(b.date)),
        );
      },
    ),
  );
});
