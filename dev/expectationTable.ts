import type {
  ExpectationDay,
  ExpectationQuery,
  ExpectationResponse,
} from '@sonnensoll/core/api';
import { getMonthIndex, listDates } from '@sonnensoll/core/calendar';

/**
 * One row per month from January, for a south face at 30° in central Germany:
 * irradiation, long-term mean, clear sky (all kWh/m²) and typical kWh/kWp. Every
 * row is a sunny day, so that any run of days can open an alert.
 */
const TABLE = [
  [1.0, 0.8, 1.6, 1.1],
  [1.8, 1.5, 2.7, 1.9],
  [3.1, 2.7, 4.3, 2.9],
  [5.1, 3.9, 6.8, 3.2],
  [5.4, 5.1, 7.8, 4.1],
  [5.5, 5.7, 8.5, 4.3],
  [5.8, 5.4, 8.1, 4.2],
  [4.4, 4.6, 6.8, 3.9],
  [3.5, 3.3, 4.9, 3.3],
  [2.0, 1.9, 3.1, 2.2],
  [1.1, 0.9, 1.8, 1.2],
  [0.8, 0.6, 1.3, 0.9],
] as const;

/** Serves a fixed table with only the five required fields, for any face. */
export const getTableExpectation = (
  query: ExpectationQuery,
): ExpectationResponse => ({
  days: listDates(query).map((date): ExpectationDay => {
    const [
      irradiationKwhM2,
      longTermMeanKwhM2,
      clearSkyKwhM2,
      typicalKwhPerKwp,
    ] = TABLE[getMonthIndex(date)] ?? TABLE[0];
    return {
      date,
      irradiationKwhM2,
      longTermMeanKwhM2,
      clearSkyKwhM2,
      typicalKwhPerKwp,
    };
  }),
});
