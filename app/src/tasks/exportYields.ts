import type { IsoDate } from '@sonnensoll/core/calendar';
import { getYearRange, listDates, listYears } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';
import { exportYieldsCsv } from '@sonnensoll/core/yieldFiles';
import type { DailyYield } from '@sonnensoll/core/yields';

import { selectToday } from '@/selectors/state';
import { getSystemHistory } from '@/selectors/systemHistory';
import type { Task } from '@/store';
import { i18n } from '@/translations/i18n';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** Shares every known day of `system` as CSV, in any tier. */
export const exportYields =
  (system: PvSystem): Task =>
  async (_dispatch, getState, { series, services }) => {
    const { yieldRange, getDailyYield } = getSystemHistory(
      series.getSnapshot(),
      system,
    );
    const yields = new Map<IsoDate, DailyYield>();
    for (const year of yieldRange ? listYears(yieldRange) : []) {
      await yieldToEventLoop();
      for (const date of listDates(getYearRange(year))) {
        const dailyYield = getDailyYield(date);
        if (dailyYield) {
          yields.set(date, dailyYield);
        }
      }
    }
    await services.files.shareFile({
      fileName: `Sonnensoll-${system.name}-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      content: exportYieldsCsv(yields, {
        systemName: system.name,
        language: i18n.language === 'de' ? 'de' : 'en',
      }),
    });
  };
