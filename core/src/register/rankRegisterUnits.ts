import { getYear } from '../calendar';
import { isAtLeast } from '../math';
import type { RegisterUnit } from './registerApi';

/** What the owner has typed so far. */
export interface RegisterSearch {
  kwp?: number | null;
  startYear?: number | null;
  postcode?: string | null;
}

const MAX_RANKED_UNIT_COUNT = 50;

/** Owners round: "10" for 9.84 kWp. So 5 % off costs as much as one year off. */
const COST_PER_LOG_POWER_RATIO = 20;
const MAX_YEAR_COST = 4;
const OTHER_POSTCODE_COST = 6;
const COST_PER_NEARER_POSTCODE = 0.15;

/** The error of rounding to one decimal. */
const POWER_TOLERANCE_KWP = 0.05;

/**
 * Returns the units that most likely are the owner's, best first. `units` is
 * ordered by the distance of the postcode, as the server sends it.
 */
export const rankRegisterUnits = (
  units: readonly RegisterUnit[],
  { kwp, startYear, postcode }: RegisterSearch,
): RegisterUnit[] => {
  const postcodes = [...new Set(units.map(unit => unit.postcode))];
  const computeCost = (unit: RegisterUnit): number => {
    let cost = COST_PER_NEARER_POSTCODE * postcodes.indexOf(unit.postcode);
    if (postcode && unit.postcode !== postcode) {
      cost += OTHER_POSTCODE_COST;
    }
    if (kwp) {
      cost += COST_PER_LOG_POWER_RATIO * Math.abs(Math.log(unit.kwp / kwp));
    }
    if (startYear) {
      cost += unit.startDate
        ? Math.min(MAX_YEAR_COST, Math.abs(getYear(unit.startDate) - startYear))
        : MAX_YEAR_COST;
    }
    return cost;
  };
  return units
    .map(unit => ({ unit, cost: computeCost(unit) }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_RANKED_UNIT_COUNT)
    .map(({ unit }) => unit);
};

/** Whether `typedKwp` differs from the register by more than rounding. */
export const hasPowerMismatch = (
  unit: Pick<RegisterUnit, 'kwp'>,
  typedKwp: number,
): boolean => !isAtLeast(POWER_TOLERANCE_KWP, Math.abs(unit.kwp - typedKwp));
