import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitFlows, sumHouseLoad } from './splitFlows';

const amount = fc.oneof(
  fc.constant(0),
  fc.nat(3_000_000).map(value => value / 100),
);
const anyInputs = fc.record({
  pv: amount,
  gridImport: amount,
  gridExport: amount,
  batteryCharge: amount,
  batteryDischarge: amount,
  loss: amount,
});

test('no flow is negative', () => {
  fc.assert(
    fc.property(anyInputs, inputs => {
      expect(
        Math.min(...Object.values(splitFlows(inputs))),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the flows into grid and battery add up to their measurements', () => {
  fc.assert(
    fc.property(anyInputs, inputs => {
      const flows = splitFlows(inputs);
      expect(
        flows.pvToGrid + flows.batteryToGrid + flows.unknownToGrid,
      ).toBeCloseTo(inputs.gridExport);
      expect(
        flows.pvToBattery + flows.gridToBattery + flows.unknownToBattery,
      ).toBeCloseTo(inputs.batteryCharge);
    }),
  );
});

test('all sources equal all sinks', () => {
  fc.assert(
    fc.property(anyInputs, inputs => {
      const flows = splitFlows(inputs);
      const dcSupply = inputs.pv + inputs.batteryDischarge;
      expect(
        dcSupply +
          inputs.gridImport +
          flows.unknownToGrid +
          flows.unknownToBattery,
      ).toBeCloseTo(
        sumHouseLoad(flows) +
          inputs.gridExport +
          inputs.batteryCharge +
          Math.min(inputs.loss, dcSupply),
      );
    }),
  );
});

test('measurements of real flows need no unknown generator', () => {
  const realFlows = fc.record({
    pvToHouse: amount,
    pvToBattery: amount,
    pvToGrid: amount,
    batteryToHouse: amount,
    batteryToGrid: amount,
    gridToHouse: amount,
    gridToBattery: amount,
  });
  fc.assert(
    fc.property(realFlows, real => {
      const flows = splitFlows({
        pv: real.pvToHouse + real.pvToBattery + real.pvToGrid,
        gridImport: real.gridToHouse + real.gridToBattery,
        gridExport: real.pvToGrid + real.batteryToGrid,
        batteryCharge: real.pvToBattery + real.gridToBattery,
        batteryDischarge: real.batteryToHouse + real.batteryToGrid,
        loss: 0,
      });
      expect(flows.unknownToGrid + flows.unknownToBattery).toBeCloseTo(0);
    }),
  );
});
