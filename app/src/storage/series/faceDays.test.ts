import { expect, test } from 'vitest';

import { faceDaySeries } from './faceDays';

test('a day with hours survives encoding, including its night hours', () => {
  const day = {
    typicalKwhPerKwp: 3.2,
    expectedKwhPerKwp: 0.75,
    irradiationKwhM2: 5.1,
    isSunny: true,
    distanceKm: 12,
    hours: {
      expectedKwhPerKwp: [0, 0, 0.25, 0.5, 0],
      clearSkyIndex: [null, 0, 0.4, 0.95, null],
    },
  };
  const storedRow = JSON.parse(JSON.stringify(faceDaySeries.encode(day)));
  expect(faceDaySeries.decode(storedRow, '2026-05-01')).toEqual(day);
});
