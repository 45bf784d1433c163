import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchPlaces } from './matchPlaces';
import { createPlaceIndex } from './placeIndex';
import { encodePlaces } from './placesApi';

const ROWS = [
  ['45127', 'Essen', 'Nordrhein-Westfalen', 51.45, 7.01],
  ['45239', 'Essen', 'Nordrhein-Westfalen', 51.39, 7.02],
  ['45356', 'Essen', 'Nordrhein-Westfalen', 51.48, 6.97],
  ['55270', 'Essenheim', 'Rheinland-Pfalz', 49.93, 8.16],
  ['97070', 'Würzburg', 'Bayern', 49.79, 9.93],
  ['10115', 'Berlin', 'Berlin', 52.53, 13.38],
  ['10961', 'Berlin', 'Berlin', 52.49, 13.4],
  ['10961', 'Berlin Kreuzberg', 'Berlin', 52.49, 13.4],
  ['60311', 'Frankfurt am Main', 'Hessen', 50.11, 8.68],
  ['60313', 'Frankfurt am Main', 'Hessen', 50.12, 8.68],
  ['15230', 'Frankfurt (Oder)', 'Brandenburg', 52.34, 14.55],
  ['06108', 'Halle', 'Sachsen-Anhalt', 51.48, 11.97],
  ['33790', 'Halle', 'Nordrhein-Westfalen', 52.06, 8.36],
  ['53757', 'Sankt Augustin', 'Nordrhein-Westfalen', 50.77, 7.19],
  ['82335', 'Berg', 'Bayern', 47.97, 11.35],
  ['37345', 'Neustadt', 'Thüringen', 51.47, 10.47],
  ['67433', 'Neustadt an der Weinstraße', 'Rheinland-Pfalz', 49.35, 8.14],
] as const;

const index = createPlaceIndex(
  encodePlaces(
    ROWS.map(([postcode, town, state, lat, lon]) => ({
      postcode,
      town,
      state,
      lat,
      lon,
    })),
  ),
);

const matchTowns = (text: string) =>
  matchPlaces(index, text).map(place => place.town);

describe('matchPlaces', () => {
  it.each([
    ['Wildstr. 49, Essen', 'Essen'],
    ['ESSEN Wildstr.49a', 'Essen'],
    ['Essen Berliner Straße 3', 'Essen'],
    ['Am Berg 3 Essen, Deutschland', 'Essen'],
    ['Esesn', 'Essen'],
    ['97070', 'Würzburg'],
    ['D-97070', 'Würzburg'],
    ['Domstr. 1, 970', 'Würzburg'],
    ['Wuerzburg', 'Würzburg'],
    ['Wurzburg', 'Würzburg'],
    ['Domstr. 1, Würz', 'Würzburg'],
    ['Berliner Str. 3, Frankfurt am Main', 'Frankfurt am Main'],
    ['Frankfurt a. M.', 'Frankfurt am Main'],
    ['frankfurt/oder', 'Frankfurt (Oder)'],
    ['St. Augustin', 'Sankt Augustin'],
    ['Berlin-Kreuzberg', 'Berlin Kreuzberg'],
    ['Neustadt an der Weinstraße', 'Neustadt an der Weinstraße'],
  ])('ranks the town of "%s" first', (text, expectedTown) => {
    expect(matchTowns(text)[0]).toBe(expectedTown);
  });

  it('returns only the postcode when postcode and town agree', () => {
    expect(matchPlaces(index, 'wildstraße 49 45356 essen')).toEqual([
      {
        postcode: '45356',
        town: 'Essen',
        state: 'Nordrhein-Westfalen',
        lat: 51.48,
        lon: 6.97,
      },
    ]);
  });

  it('returns both places when postcode and town disagree', () => {
    expect(matchTowns('45356 Würzburg')).toEqual(['Essen', 'Würzburg']);
  });

  it('returns a town with several postcodes once, at its centre', () => {
    expect(
      matchPlaces(index, 'Essen').filter(place => place.town === 'Essen'),
    ).toMatchObject([{ postcode: null, lat: 51.45, lon: 7.01 }]);
  });

  it('keeps distant towns of one name separate', () => {
    expect(matchTowns('Halle')).toEqual(['Halle', 'Halle']);
  });

  it('omits districts that were not typed', () => {
    expect(matchTowns('Berlin')).toEqual(['Berlin']);
  });

  it.each(['', ' , ', 'Am Berg 3', 'Berliner Str.', 'Xyzzy'])(
    'finds no place in "%s"',
    text => {
      expect(matchTowns(text)).toEqual([]);
    },
  );

  it('returns at most six places for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(matchTowns(text).length).toBeLessThanOrEqual(6);
      }),
    );
  });
});
