import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchStreets } from './matchStreets';
import { createStreetIndex } from './streetIndex';

const PLACE = { postcode: null, town: 'Essen', state: '', lat: 51.45, lon: 7 };

const STREETS = [
  'Waldstraße',
  'Feldstraße',
  'Poststraße',
  'Alte Poststraße',
  'Essener Straße',
  'Am Hang',
  'St.-Annen-Weg',
  'Richard-Wagner-Straße',
  'Mühlenplatz',
  'Straße des 17. Juni',
];

const index = createStreetIndex({
  cells: [
    {
      lat: 51.45,
      lon: 7.01,
      town: 'Bottrop',
      streets: 'Am Hang\t\t2\t8\t1\t9',
    },
    {
      lat: 51.45,
      lon: 7.02,
      town: 'Essen',
      streets: STREETS.map(street => `${street}\t\t2\t98\t1\t99`).join('\n'),
    },
    { lat: 51.39, lon: 7.02, town: 'Essen', streets: 'Poststr.\t\t\t\t1\t151' },
    {
      lat: 51.49,
      lon: 6.99,
      town: 'Essen',
      streets: 'Wildstr.\t\t2\t60\t1\t31',
    },
    { lat: 51.5, lon: 6.99, town: 'Essen', streets: 'Wildstr.\t\t\t\t33\t59' },
    { lat: 51.5, lon: 6.99, town: null, streets: 'Wildstr.\t\t\t\t33\t59' },
  ],
});

const findMatches = (text: string) => matchStreets(index, text, PLACE);

describe('matchStreets', () => {
  it.each([
    ['Wildstr. 49, Essen', 'Wildstr.'],
    ['wildstraße 49 45356 essen', 'Wildstr.'],
    ['ESSEN WILD STRASSE 49', 'Wildstr.'],
    ['Widlstr. 49, Essen', 'Wildstr.'],
    ['Wildstrase 49 Esen', 'Wildstr.'],
    ['Wildtr. 49, Essen', 'Wildstr.'],
    ['Essen, Wil', 'Wildstr.'],
    ['Wildstr. 49, Essen-Vogelheim, Deutschland', 'Wildstr.'],
    ['Essen Alte Poststr. 1', 'Alte Poststraße'],
    ['Essener Str 1 Essen', 'Essener Straße'],
    ['Essen Am Hang 3', 'Am Hang'],
    ['Sankt Annen Weg 2, Essen', 'St.-Annen-Weg'],
    ['Wagnerstr. 2, Essen', 'Richard-Wagner-Straße'],
    ['Muehlenpl. 2, Essen', 'Mühlenplatz'],
    ['Str. des 17. Juni 35, Essen', 'Straße des 17. Juni'],
  ])('ranks the street of "%s" first', (text, expectedStreet) => {
    expect(findMatches(text)[0]?.street).toBe(expectedStreet);
  });

  it.each([
    ['49', 51.5],
    ['50', 51.49],
  ])('chooses one cell for house number %s', (houseNumber, lat) => {
    const [match] = findMatches(`Wildstr. ${houseNumber}, Essen`);

    expect(match?.cells).toEqual([{ lat, lon: 6.99 }]);
  });

  it('lists a cell once when two sources cover it', () => {
    expect(findMatches('Wildstr. 49, Essen')[0]?.cells).toHaveLength(1);
  });

  it('normalizes the suffix of the house number', () => {
    expect(findMatches('Wildstr. 49 B, Essen')[0]?.houseNumber).toBe('49b');
  });

  it('ranks the typed town above a nearer one', () => {
    expect(findMatches('Am Hang 3, Essen').map(match => match.town)).toEqual([
      'Essen',
      'Bottrop',
    ]);
  });

  it('tells streets of one name apart by the house number', () => {
    expect(findMatches('Poststr. 149, Essen')[0]?.cells).toEqual([
      { lat: 51.39, lon: 7.02 },
    ]);
  });

  it('finds no street in the town name alone', () => {
    expect(findMatches('45356 Essen')).toEqual([]);
  });

  it('returns at most six matches for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(findMatches(text).length).toBeLessThanOrEqual(6);
      }),
    );
  });
});
