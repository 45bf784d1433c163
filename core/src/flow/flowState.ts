import type { FlowReading } from './flowReading';
import { splitFlows, sumHouseLoad } from './splitFlows';

/** Less is measurement noise, and is shown as no flow. */
export const MIN_FLOW_W = 10;
/** Meter and inverter are not sampled at the same instant. */
const MAX_SAMPLING_ERROR_W = 100;

export const LINK_NAMES = [
  'modulesToInverter',
  'inverterToBattery',
  'inverterToHouse',
  'inverterToGrid',
  'gridToHouse',
] as const;

export type LinkName = (typeof LINK_NAMES)[number];

/** Everything that the diagram shows. */
export interface FlowState extends FlowReading {
  houseW: number | null;
  /** A negative power flows against the link's name. Null is unknown. */
  linksW: Record<LinkName, number | null>;
}

const removeNoise = (powerW: number | null): number | null =>
  powerW !== null && Math.abs(powerW) < MIN_FLOW_W ? 0 : powerW;

/** `hasUnmeasuredYield`: a generator that `reading` lacks may be producing. */
export const computeFlowState = (
  reading: FlowReading,
  { hasUnmeasuredYield } = { hasUnmeasuredYield: false },
): FlowState => {
  const { pvW, gridImportW, gridExportW, batteryChargeW, batteryDischargeW } =
    reading;
  const isBatteryKnown = batteryChargeW !== null && batteryDischargeW !== null;
  const dcLinksW = {
    modulesToInverter: reading.isAcOutput ? null : removeNoise(pvW),
    inverterToBattery:
      isBatteryKnown && !reading.isAcOutput
        ? removeNoise(batteryChargeW - batteryDischargeW)
        : null,
  };
  if (
    pvW === null ||
    gridImportW === null ||
    gridExportW === null ||
    !isBatteryKnown
  ) {
    return {
      ...reading,
      houseW: null,
      linksW: {
        ...dcLinksW,
        inverterToHouse: null,
        inverterToGrid: removeNoise(gridExportW),
        gridToHouse: removeNoise(gridImportW),
      },
    };
  }

  const flows = splitFlows({
    pv: pvW,
    gridImport: gridImportW,
    gridExport: gridExportW,
    batteryCharge: batteryChargeW,
    batteryDischarge: batteryDischargeW,
    loss: reading.lossW,
  });
  // An unmeasured generator hides the load, and its surplus leaves the house.
  const hasUnknownGenerator =
    flows.unknownToGrid + flows.unknownToBattery > MAX_SAMPLING_ERROR_W;
  return {
    ...reading,
    houseW:
      hasUnknownGenerator || hasUnmeasuredYield ? null : sumHouseLoad(flows),
    linksW: {
      ...dcLinksW,
      inverterToHouse: removeNoise(
        flows.pvToHouse + flows.batteryToHouse - flows.unknownToBattery,
      ),
      inverterToGrid: removeNoise(
        flows.pvToGrid + flows.batteryToGrid - flows.gridToBattery,
      ),
      gridToHouse: removeNoise(flows.gridToHouse - flows.unknownToGrid),
    },
  };
};
