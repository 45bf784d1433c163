import { MS_PER_HOUR, MS_PER_MINUTE } from '../../calendar';
import { sumBy } from '../../math';
import type { Finding } from '../finding';
import type { BatterySample } from '../inputs';
import type { SampleDay } from '../sampleDays';

const MIN_PV_W = 500;
/** Below this, export is the control error of a battery that follows a load. */
const MIN_FLOW_W = 100;
const MIN_DURATION_MS = 15 * MS_PER_MINUTE;
/** Background tasks run no more often than every 15 minutes, and seldom on time. */
const MAX_SAMPLE_GAP_MS = 20 * MS_PER_MINUTE;
const MAX_NORMAL_EXPORT_SHARE = 0.1;

/** An uninterrupted period in which the battery discharged into the grid. */
export interface BatteryExport {
  first: BatterySample;
  last: BatterySample;
  energyKwh: number;
}

const getBatteryExportW = ({ batteryW, gridW }: BatterySample): number =>
  Math.min(batteryW, -gridW);

/** A sample for which this holds is a reason to read again soon. */
export const isBatteryExporting = (sample: BatterySample): boolean =>
  sample.pvW > MIN_PV_W && getBatteryExportW(sample) > MIN_FLOW_W;

/** Returns the periods that meet the rule. `samples` must be in time order. */
export const findBatteryExports = (
  samples: readonly BatterySample[],
): BatteryExport[] => {
  const periods: BatteryExport[] = [];
  let current: BatteryExport | undefined;
  for (const sample of samples) {
    const gapMs = sample.timestampMs - (current?.last.timestampMs ?? 0);
    if (!isBatteryExporting(sample)) {
      current = undefined;
    } else if (current && gapMs <= MAX_SAMPLE_GAP_MS) {
      const meanW =
        (getBatteryExportW(current.last) + getBatteryExportW(sample)) / 2;
      current.energyKwh += (meanW / 1000) * (gapMs / MS_PER_HOUR);
      current.last = sample;
    } else {
      current = { first: sample, last: sample, energyKwh: 0 };
      periods.push(current);
    }
  }
  return periods.filter(
    ({ first, last }) =>
      last.timestampMs - first.timestampMs >= MIN_DURATION_MS &&
      last.socPct < first.socPct,
  );
};

export const assessBatteryDay = ({
  date,
  isComplete,
  samples,
}: SampleDay<BatterySample>): Finding => {
  const periods = findBatteryExports(samples);
  if (periods.length > 0) {
    return {
      date,
      state: 'faulty',
      ratio: null,
      affectedKwh: sumBy(periods, period => period.energyKwh),
      opening: { startDate: date },
    };
  }
  const sunnyCount = samples.filter(sample => sample.pvW > MIN_PV_W).length;
  const exportCount = samples.filter(isBatteryExporting).length;
  const isNormal =
    isComplete && exportCount < MAX_NORMAL_EXPORT_SHARE * sunnyCount;
  return {
    date,
    state: isNormal ? 'normal' : 'inconclusive',
    ratio: null,
    affectedKwh: 0,
  };
};
