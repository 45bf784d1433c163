import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, isInRange, listDates } from '@sonnensoll/core/calendar';

import type { LogReader } from './driver';
import type { HistoryCursor } from './history';
import { readHistoryPage } from './history';

const TODAY = '2026-06-15';

const readAllDays = async (
  loggedDates: string[],
  pageDayCount = 14,
  oldestDate?: string,
) => {
  const logReader: LogReader = {
    pageDayCount: { day: pageDayCount, interval: pageDayCount },
    readRange: async range => ({
      yieldKind: 'ac',
      intervals: [],
      days: loggedDates
        .filter(date => isInRange(date, range))
        .map(date => ({ date, yieldKwh: 10, isPartial: false })),
    }),
  };
  const days = [];
  let cursor: HistoryCursor | undefined;
  do {
    const page = await readHistoryPage(
      logReader,
      { resolution: 'day', cursor, oldestDate },
      TODAY,
    );
    days.unshift(...page.days);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return days;
};

test('the pages contain each logged day exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(100),
      fc.integer({ min: 1, max: 200 }),
      async (ageDays, pageDayCount) => {
        const dates = listDates({ from: addDays(TODAY, -ageDays), to: TODAY });
        const days = await readAllDays(dates, pageDayCount);
        expect(days.map(({ date }) => date)).toEqual(dates);
      },
    ),
  );
});

test('paging continues past an outage of seven weeks', async () => {
  expect(await readAllDays([addDays(TODAY, -50), TODAY])).toHaveLength(2);
});

test('paging stops at oldestDate', async () => {
  const dates = listDates({ from: '2026-01-01', to: TODAY });
  const [oldestDay] = await readAllDays(dates, 14, '2026-05-30');
  expect(oldestDay).toMatchObject({ date: '2026-05-30', isPartial: false });
});

test("today and the log's first day are partial", async () => {
  const days = await readAllDays(['2026-06-13', '2026-06-14', TODAY]);
  expect(days.map(({ isPartial }) => isPartial)).toEqual([true, false, true]);
});
