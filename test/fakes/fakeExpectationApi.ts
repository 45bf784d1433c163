import {
  addDays,
  GERMAN_TIME_ZONE,
  getLocalDate,
  listDates,
} from '@sonnensoll/core/calendar';

import type { ExpectationApi } from '@/api/backend/expectationApi';
import type { Clock } from '@/types/services';

/** Every day up to yesterday is sunny and expects 4 kWh per kWp. */
export const createFakeExpectationApi = (clock: Clock): ExpectationApi => ({
  getDays: range => {
    const yesterday = addDays(getLocalDate(clock.now(), GERMAN_TIME_ZONE), -1);
    const days = listDates(range)
      .filter(date => date <= yesterday)
      .map(date => ({
        date,
        irradiationKwhM2: 5,
        longTermMeanKwhM2: 4,
        clearSkyKwhM2: 6,
        typicalKwhPerKwp: 3.2,
      }));
    return Promise.resolve({ days });
  },
});
