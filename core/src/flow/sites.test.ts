import { expect, test } from 'vitest';

import { combineReadings } from './combineReadings';
import type { FlowReading } from './flowReading';
import { groupBySite, isSiteAssumed } from './sites';
import { buildReading } from './testFixtures';

const buildMember = (northOffsetM: number, meterId: string | null = null) => ({
  coordinates: { lat: 50 + northOffsetM / 111_200, lon: 10 },
  meterId,
});

const buildSystemReading = (
  reading: Partial<FlowReading>,
  batteryCapacityKwh: number | null = null,
) => ({
  ...buildReading(reading),
  hasBattery: batteryCapacityKwh !== null,
  batteryCapacityKwh,
});

test('one meter serial makes one site at any distance', () => {
  expect(
    groupBySite([buildMember(0, 'a'), buildMember(900, 'a')]).map(
      isSiteAssumed,
    ),
  ).toEqual([false]);
});

test('neighbouring systems are assumed to be one site', () => {
  expect(
    groupBySite([buildMember(0, 'a'), buildMember(30)]).map(isSiteAssumed),
  ).toEqual([true]);
});

test('distant systems without meter serials are separate sites', () => {
  expect(groupBySite([buildMember(0), buildMember(900)])).toHaveLength(2);
});

test('a system between two others joins their sites', () => {
  expect(
    groupBySite([buildMember(0), buildMember(160), buildMember(80)]),
  ).toHaveLength(1);
});

test('a shared meter counts once', () => {
  const reading = buildSystemReading({ pvW: 2000, gridExportW: 3500 });

  expect(combineReadings([[reading, reading]])).toMatchObject({
    pvW: 4000,
    gridExportW: 3500,
  });
});

test('the meters of separate sites add up', () => {
  const reading = buildSystemReading({ gridImportW: 300 });

  expect(combineReadings([[reading], [reading]]).gridImportW).toBe(600);
});

test("one system's unknown yield makes the sum unknown", () => {
  expect(
    combineReadings([
      [buildSystemReading({ pvW: 2000 }), buildSystemReading({ pvW: null })],
    ]).pvW,
  ).toBeNull();
});

test('states of charge are weighted by capacity', () => {
  expect(
    combineReadings([
      [
        buildSystemReading({ socPct: 100 }, 15),
        buildSystemReading({ socPct: 20 }, 5),
      ],
    ]).socPct,
  ).toBe(80);
});
