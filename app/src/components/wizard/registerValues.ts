import type { Coordinates } from '@sonnensoll/core/location';
import { computeDistanceKm } from '@sonnensoll/core/location';
import type { RegisterUnit } from '@sonnensoll/core/register';

import type { GeodataCache } from '@/api/backend/geodataCache';
import type { Formatter } from '@/utils/getFormatter';

import type { PowerTexts } from './setupFields';

const MAX_POSTCODE_DISTANCE_KM = 15;

/**
 * Loads the units around the postcode in `addressText`, or else around
 * `location`. In a city, a house's own postcode need not be among its nearest.
 */
export const loadNearbyUnits = async (
  geodata: GeodataCache,
  addressText: string,
  location: Coordinates,
): Promise<{ units: RegisterUnit[]; postcode?: string }> => {
  const { postcodes } = await geodata.loadPlaceIndex();
  const typedPostcode = /\b\d{5}\b/.exec(addressText)?.[0];
  const entry = postcodes.find(
    candidate =>
      candidate.postcode === typedPostcode &&
      computeDistanceKm(candidate, location) <= MAX_POSTCODE_DISTANCE_KM,
  );
  return {
    units: await geodata.loadRegisterUnits(entry ?? location),
    postcode: entry?.postcode,
  };
};

/** What the register does not state keeps the value in `typedTexts`. */
export const toPowerTexts = (
  unit: RegisterUnit,
  typedTexts: PowerTexts,
  { formatInput, formatDateInput }: Formatter,
): PowerTexts => ({
  kwp: formatInput(unit.kwp),
  startDate: unit.startDate
    ? formatDateInput(unit.startDate)
    : typedTexts.startDate,
  powerLimitKw: unit.powerLimitKw
    ? formatInput(unit.powerLimitKw)
    : typedTexts.powerLimitKw,
});
