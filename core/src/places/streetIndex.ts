import { appendToGroup } from '../collections';
import type { Coordinates } from '../location';
import { toStreetKey } from './streetNames';
import type { StreetsResponse } from './streetsApi';
import { decodeTextTable } from './textTable';

/** The part of a street inside the rounded cell at `lat`, `lon`. */
export interface StreetSegment extends Coordinates {
  street: string;
  town: string | null;
  postcode: string | null;
  /** The house-number columns of the response, parsed only for matches. */
  rangeFields: string[];
}

/** Not serializable: store the `StreetsResponse` instead. */
export interface StreetIndex {
  segmentsByKey: Map<string, StreetSegment[]>;
  /** The keys of `segmentsByKey`. */
  keys: string[];
}

export const createStreetIndex = (response: StreetsResponse): StreetIndex => {
  const segmentsByKey = new Map<string, StreetSegment[]>();
  const keysByStreet = new Map<string, string>();
  for (const { lat, lon, town, streets } of response.cells) {
    for (const row of decodeTextTable(streets)) {
      const [street = '', postcode = ''] = row;
      const key = keysByStreet.get(street) ?? toStreetKey(street);
      keysByStreet.set(street, key);
      appendToGroup(segmentsByKey, key, {
        lat,
        lon,
        town,
        street,
        postcode: postcode === '' ? null : postcode,
        rangeFields: row.slice(2),
      });
    }
  }
  return { segmentsByKey, keys: [...segmentsByKey.keys()] };
};

/**
 * Returns how far `houseNumber` lies outside the segment's numbers: 0 inside
 * the range of its own parity, and at least 1 otherwise.
 */
export const computeNumberGap = (
  { rangeFields }: StreetSegment,
  houseNumber: number,
): number => {
  const gaps = [0, 1].map(parity => {
    const [lowest, highest] = rangeFields.slice(2 * parity);
    if (!lowest) {
      return Infinity;
    }
    return (
      Math.max(0, Number(lowest) - houseNumber, houseNumber - Number(highest)) +
      (houseNumber % 2 === parity ? 0 : 1)
    );
  });
  return Math.min(...gaps);
};
