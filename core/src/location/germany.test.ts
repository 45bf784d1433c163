import { expect, test } from 'vitest';

import { isInGermany } from './germany';

test.each([
  ['List on Sylt', 55.02, 8.43],
  ['Heligoland', 54.18, 7.89],
  ['Görlitz', 51.15, 14.99],
  ['Oberstdorf', 47.41, 10.28],
  ['Selfkant', 51.05, 5.88],
  ['Konstanz', 47.66, 9.18],
])('%s is in Germany', (_name, lat, lon) => {
  expect(isInGermany({ lat, lon })).toBe(true);
});

test.each([
  ['Prague', 50.08, 14.43],
  ['Zurich', 47.37, 8.54],
  ['Luxembourg', 49.61, 6.13],
  ['Groningen', 53.22, 6.57],
  ['Linz', 48.31, 14.29],
  ['Metz', 49.12, 6.18],
])('%s is outside Germany', (_name, lat, lon) => {
  expect(isInGermany({ lat, lon })).toBe(false);
});

test('a position whose rounded location is outside the outline is outside Germany', () => {
  expect(isInGermany({ lat: 47.8, lon: 13.027 })).toBe(false);
});
