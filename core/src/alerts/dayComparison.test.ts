import { expect, test } from 'vitest';

import { compareDay } from './dayComparison';
import { createDay } from './testFixtures';

test('several systems are summed before the ratio is taken', () => {
  expect(
    compareDay([
      createDay(1, { expectedKwh: 30 }),
      createDay(0, { expectedKwh: 10 }),
    ]),
  ).toMatchObject({
    actualKwh: 30,
    expectedKwh: 40,
    ratio: 0.75,
  });
});

test.each([
  ['without a yield', { ...createDay(1), dailyYield: undefined }],
  ['without weather', { ...createDay(1), expectation: undefined }],
  ['with a partial day', createDay(0.2, { quality: 'provisional' })],
  ['that is excused', createDay(0, { isExcused: true })],
])('a system %s is left out of both sums', (_name, record) => {
  expect(compareDay([createDay(1), record])).toMatchObject({
    actualKwh: 20,
    expectedKwh: 20,
    omittedRecords: [record],
  });
});

test('a missing yield is not zero', () => {
  expect(
    compareDay([{ ...createDay(1), dailyYield: undefined }]),
  ).toMatchObject({ actualKwh: undefined, expectedKwh: 20, ratio: undefined });
});

test('a partial day has no ratio', () => {
  expect(
    compareDay([createDay(0.2, { quality: 'provisional' })]).ratio,
  ).toBeUndefined();
});

test('the sum has the quality of its worst part', () => {
  expect(
    compareDay([createDay(1), createDay(1, { quality: 'estimated' })]).quality,
  ).toBe('estimated');
});
