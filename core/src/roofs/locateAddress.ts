import type { Coordinates } from '../location';
import type { StreetMatch } from '../places';
import { decodeTextTable, toStreetKey } from '../places';
import type { AreaResponse } from './areaApi';

export interface Address extends Coordinates {
  street: string;
  /** Normalized, with its suffix. */
  houseNumber: string;
  postcode: string | null;
  town: string | null;
}

export interface AddressLocation {
  address: Address;
  /** `false` when the typed number is unknown and `address` is a neighbour. */
  isExact: boolean;
  area: AreaResponse;
}

const listStreetAddresses = (
  area: AreaResponse,
  match: StreetMatch,
): Address[] => {
  const streetKey = toStreetKey(match.street);
  return decodeTextTable(area.addresses)
    .map(
      ([
        street = '',
        houseNumber = '',
        postcode = '',
        town = '',
        lat,
        lon,
      ]) => ({
        street,
        houseNumber,
        postcode: postcode === '' ? null : postcode,
        town: town === '' ? match.town : town,
        lat: Number(lat),
        lon: Number(lon),
      }),
    )
    .filter(
      ({ street, town }) =>
        town === match.town && toStreetKey(street) === streetKey,
    );
};

/**
 * Finds the house of `match`, loading its cells one by one until the number is
 * found. Returns `null` if `match` has no house number or the cells lack the
 * street. `loadArea` receives only rounded coordinates.
 */
export const locateAddress = async (
  match: StreetMatch,
  loadArea: (cell: Coordinates) => Promise<AreaResponse>,
): Promise<AddressLocation | null> => {
  const { houseNumber } = match;
  if (houseNumber === null) {
    return null;
  }
  const neighbors: AddressLocation[] = [];
  for (const cell of match.cells) {
    const area = await loadArea(cell);
    for (const address of listStreetAddresses(area, match)) {
      if (address.houseNumber === houseNumber) {
        return { address, area, isExact: true };
      }
      neighbors.push({ address, area, isExact: false });
    }
  }
  const getNumberGap = ({ address }: AddressLocation): number =>
    Math.abs(parseInt(address.houseNumber, 10) - parseInt(houseNumber, 10));
  neighbors.sort((first, second) => getNumberGap(first) - getNumberGap(second));
  return neighbors[0] ?? null;
};
