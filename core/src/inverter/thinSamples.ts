import type { BatterySample, ContactAttempt, StringSample } from '../alerts';
import { isBatteryExporting } from '../alerts';
import { isAtZero } from '../alerts/rules/stringReadings';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';

const STRING_INTERVAL_MS = 30 * MS_PER_MINUTE;
const BATTERY_EXPORT_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** One day's input for the alert rules. */
export interface DaySamples {
  stringSamples: StringSample[];
  batterySamples: BatterySample[];
  contactAttempts: ContactAttempt[];
}

/** Returns the items in ascending time order. Of two equal times, the later item stays. */
export const mergeByTimestamp = <Item extends { timestampMs: number }>(
  stored: readonly Item[] = [],
  added: readonly Item[] = [],
): Item[] => {
  const itemsByTimestamp = new Map(
    [...stored, ...added].map(item => [item.timestampMs, item]),
  );
  return [...itemsByTimestamp.values()].sort(
    (left, right) => left.timestampMs - right.timestampMs,
  );
};

/** Keeps the first sample of each run of equal keys, and the latest sample. */
const thinRuns = <Sample>(
  samples: readonly Sample[],
  getRunKey: (sample: Sample) => string,
): Sample[] => {
  const keys = samples.map(getRunKey);
  return samples.filter(
    (_, index) =>
      keys[index] !== keys[index - 1] || index === samples.length - 1,
  );
};

const getStringRunKey = ({ timestampMs, inputs }: StringSample): string =>
  [
    Math.floor(timestampMs / STRING_INTERVAL_MS),
    ...inputs.map(({ powerW }) => isAtZero(powerW)),
  ].join();

const getBatteryRunKey = (sample: BatterySample): string => {
  const isExporting = isBatteryExporting(sample);
  const intervalMs = isExporting ? BATTERY_EXPORT_INTERVAL_MS : MS_PER_HOUR;
  return [Math.floor(sample.timestampMs / intervalMs), isExporting].join();
};

const getContactRunKey = ({
  timestampMs,
  isSuccess,
  network,
}: ContactAttempt): string =>
  [Math.floor(timestampMs / MS_PER_HOUR), isSuccess, network].join();

/** Thins the samples in time, but keeps every change of state that a rule looks at. */
export const mergeDaySamples = (
  stored: DaySamples | undefined,
  added: Partial<DaySamples>,
): DaySamples => ({
  stringSamples: thinRuns(
    mergeByTimestamp(stored?.stringSamples, added.stringSamples),
    getStringRunKey,
  ),
  batterySamples: thinRuns(
    mergeByTimestamp(stored?.batterySamples, added.batterySamples),
    getBatteryRunKey,
  ),
  contactAttempts: thinRuns(
    mergeByTimestamp(stored?.contactAttempts, added.contactAttempts),
    getContactRunKey,
  ),
});
