import { median, mode } from 'simple-statistics';
import { z } from 'zod';

import { groupBy, groupConnected } from '../collections';
import type { Coordinates } from '../location';
import { computeDistanceKm } from '../location';
import { roundToDecimals } from '../math';
import { encodeTextTable } from './textTable';

export const PLACES_PATH = '/v1/places';

/** Every German town and postcode. The tables are those of `textTable.ts`. */
export const placesResponseSchema = z.object({
  states: z.array(z.string()),
  /** Columns: name, index into `states`, lat, lon. */
  towns: z.string(),
  /** Columns: postcode, row index into `towns`, and lat, lon if not the town's. */
  postcodes: z.string(),
});

export type PlacesResponse = z.infer<typeof placesResponseSchema>;

export interface Place extends Coordinates {
  /** `null` for the centre of a town that has several postcodes. */
  postcode: string | null;
  town: string;
  state: string;
}

export interface PostcodePlace extends Place {
  postcode: string;
}

/** Postcodes of one name that lie further apart belong to different towns. */
const MAX_POSTCODE_GAP_KM = 15;
const COORDINATE_DECIMAL_COUNT = 3;

const computeCenter = (places: PostcodePlace[]): number[] =>
  [places.map(place => place.lat), places.map(place => place.lon)].map(values =>
    roundToDecimals(median(values), COORDINATE_DECIMAL_COUNT),
  );

export const encodePlaces = (
  places: readonly PostcodePlace[],
): PlacesResponse => {
  const states = [...new Set(places.map(place => place.state))];
  const towns = [...groupBy(places, place => place.town).values()].flatMap(
    namesakes =>
      groupConnected(
        namesakes,
        (first, second) =>
          computeDistanceKm(first, second) <= MAX_POSTCODE_GAP_KM,
      ),
  );
  return {
    states,
    towns: encodeTextTable(
      towns.map(members => [
        members[0].town,
        mode(members.map(member => states.indexOf(member.state))),
        ...computeCenter(members),
      ]),
    ),
    postcodes: encodeTextTable(
      towns.flatMap((members, townIndex) =>
        members.map(member => [
          member.postcode,
          townIndex,
          ...(members.length > 1 ? computeCenter([member]) : []),
        ]),
      ),
    ),
  };
};
