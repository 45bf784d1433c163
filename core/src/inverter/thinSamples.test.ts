import { expect, test } from 'vitest';

import { findBatteryExports } from '../alerts';
import { MS_PER_MINUTE } from '../calendar';
import { mergeDaySamples } from './thinSamples';

const thinBatterySamples = (exportFlags: boolean[]) =>
  mergeDaySamples(undefined, {
    batterySamples: exportFlags.map((isExporting, index) => ({
      timestampMs: index * 5 * MS_PER_MINUTE,
      pvW: 2000,
      gridW: -1500,
      batteryW: isExporting ? 800 : 0,
      socPct: 90 - index,
    })),
  }).batterySamples;

test('thinning keeps a discharge into the grid of 15 minutes', () => {
  const samples = thinBatterySamples([false, true, true, true, true, false]);

  expect(findBatteryExports(samples)).toHaveLength(1);
});

test('thinning does not join two short discharges', () => {
  const samples = thinBatterySamples([false, true, true, false, true, true]);

  expect(findBatteryExports(samples)).toEqual([]);
});

test('thinning keeps the sample at which a string drops to zero', () => {
  const { stringSamples } = mergeDaySamples(undefined, {
    stringSamples: [900, 910, 0, 0, 0].map((powerW, index) => ({
      timestampMs: index * MS_PER_MINUTE,
      inputs: [{ inputId: '1:1', powerW, voltageV: null }],
    })),
  });

  expect(
    stringSamples.map(sample => sample.timestampMs / MS_PER_MINUTE),
  ).toEqual([0, 2, 4]);
});
