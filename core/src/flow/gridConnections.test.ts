import { expect, test } from 'vitest';

import { hasDifferentImport, splitSite } from './gridConnections';

const createHours = (gridImportKwh: number | null, hourCount = 96) =>
  Array(hourCount).fill({ gridImportKwh });

test('two households differ in their purchase', () => {
  expect(hasDifferentImport(createHours(0.2), createHours(0.4))).toBe(true);
});

test('a measurement error is no difference', () => {
  expect(hasDifferentImport(createHours(0.38), createHours(0.4))).toBe(false);
});

test('unknown hours are no difference', () => {
  expect(hasDifferentImport(createHours(null), createHours(0.4))).toBe(false);
});

test('one day is too short for a comparison', () => {
  expect(hasDifferentImport(createHours(0, 24), createHours(1, 24))).toBe(
    false,
  );
});

test('a member that fits two sites does not merge them', () => {
  const areSeparate = (left: string, right: string) =>
    left !== 'garage' && right !== 'garage';

  expect(splitSite(['garage', 'upstairs', 'downstairs'], areSeparate)).toEqual([
    ['garage', 'upstairs'],
    ['downstairs'],
  ]);
});
