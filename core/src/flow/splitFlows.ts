/** Non-negative powers or energies, all in the same unit. */
export interface FlowInputs {
  pv: number;
  gridImport: number;
  gridExport: number;
  batteryCharge: number;
  batteryDischarge: number;
  /** Lost in the inverter. At most `pv` plus `batteryDischarge` is counted. */
  loss: number;
}

/** Non-negative, in the unit of the inputs. `unknown` is an unmeasured generator. */
interface Flows {
  pvToHouse: number;
  pvToBattery: number;
  pvToGrid: number;
  batteryToHouse: number;
  batteryToGrid: number;
  gridToHouse: number;
  gridToBattery: number;
  unknownToBattery: number;
  unknownToGrid: number;
}

/** Serves the measured sinks first, from PV where possible. The house takes the rest. */
export const splitFlows = (inputs: FlowInputs): Flows => {
  const { gridImport, gridExport, batteryCharge, loss } = inputs;
  const pvLoss = Math.min(inputs.pv, loss);
  const pv = inputs.pv - pvLoss;
  const discharge = Math.max(0, inputs.batteryDischarge - (loss - pvLoss));

  // Export beyond the battery's discharge can only have come from PV.
  const minPvToGrid = Math.min(pv, Math.max(0, gridExport - discharge));
  const pvToBattery = Math.min(pv - minPvToGrid, batteryCharge);
  const pvToGrid = Math.min(pv - pvToBattery, gridExport);
  const batteryToGrid = Math.min(discharge, gridExport - pvToGrid);
  const gridToBattery = Math.min(gridImport, batteryCharge - pvToBattery);
  return {
    pvToHouse: pv - pvToBattery - pvToGrid,
    pvToBattery,
    pvToGrid,
    batteryToHouse: discharge - batteryToGrid,
    batteryToGrid,
    gridToHouse: gridImport - gridToBattery,
    gridToBattery,
    unknownToBattery: batteryCharge - pvToBattery - gridToBattery,
    unknownToGrid: gridExport - pvToGrid - batteryToGrid,
  };
};

export const sumHouseLoad = (flows: Flows): number =>
  flows.pvToHouse + flows.batteryToHouse + flows.gridToHouse;
