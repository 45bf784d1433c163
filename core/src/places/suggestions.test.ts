import { describe, expect, it } from 'vitest';

import { matchPlaces } from './matchPlaces';
import { createPlaceIndex } from './placeIndex';
import { encodePlaces } from './placesApi';
import { createStreetIndex } from './streetIndex';
import {
  findUnambiguousSuggestion,
  getAddressLines,
  suggestStreets,
  toPlaceSuggestion,
} from './suggestions';

const placeIndex = createPlaceIndex(
  encodePlaces([
    { postcode: '11111', town: 'Neustadt', state: 'Nord', lat: 54, lon: 10 },
    { postcode: '22222', town: 'Neustadt', state: 'Süd', lat: 48, lon: 10 },
    { postcode: '33333', town: 'Altdorf', state: 'Süd', lat: 48, lon: 10.02 },
  ]),
);

const CELLS = [
  {
    lat: 54,
    lon: 10,
    town: 'Neustadt',
    streets: 'Hauptstraße\t11111\t2\t8\t1\t9',
  },
  {
    lat: 48,
    lon: 10,
    town: 'Neustadt',
    streets: 'Hauptstraße\t22222\t2\t8\t1\t9\nAlmstraße\t22222\t2\t8\t1\t9',
  },
];

const findAddress = async (text: string) => {
  const places = matchPlaces(placeIndex, text);
  const streets = await suggestStreets(text, places, async ({ lat }) =>
    createStreetIndex({ cells: CELLS.filter(cell => cell.lat === lat) }),
  );
  const suggestion = findUnambiguousSuggestion(
    [...streets, ...places.map(toPlaceSuggestion)],
    text,
  );
  return suggestion && getAddressLines(suggestion);
};

describe('findUnambiguousSuggestion', () => {
  it('finds a street in the second town of a name', async () => {
    expect(await findAddress('Almstr. 3, Neustadt')).toEqual([
      'Almstraße 3',
      '22222 Neustadt',
    ]);
  });

  it('accepts a typo that only one street matches', async () => {
    expect(await findAddress('Amlstr. 3, Neustadt')).toEqual([
      'Almstraße 3',
      '22222 Neustadt',
    ]);
  });

  it('selects nothing if two towns have the street', async () => {
    expect(await findAddress('Hauptstr. 3, Neustadt')).toBeUndefined();
  });

  it('uses the postcode to decide between towns', async () => {
    expect(await findAddress('Hauptstr. 3, 11111 Neustadt')).toEqual([
      'Hauptstraße 3',
      '11111 Neustadt',
    ]);
  });

  it('selects the typed town, not the street of a neighbouring town', async () => {
    expect(await findAddress('Hauptstr. 3, Altdorf')).toEqual([
      '',
      '33333 Altdorf',
    ]);
  });
});
