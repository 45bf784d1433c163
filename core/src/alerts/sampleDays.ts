import type { IsoDate } from '../calendar';
import { addDays, getDayStartMs, getLocalDate } from '../calendar';
import type { AlertInput } from './inputs';
import { SAMPLE_WINDOW_DAY_COUNT } from './inputs';

export interface SampleDay<Sample> {
  date: IsoDate;
  dayStartMs: number;
  /**
   * False for today. Nothing that later samples could overturn may be concluded
   * from it, or the result would depend on the time of the check.
   */
  isComplete: boolean;
  /** In ascending time order. */
  samples: Sample[];
}

interface SampleWindow<Sample> {
  /** The first date that still has samples; tomorrow if there are none. */
  windowStart: IsoDate;
  days: SampleDay<Sample>[];
}

export const groupSamplesByDay = <Sample extends { timestampMs: number }>(
  samples: readonly Sample[],
  { today, timeZone }: Pick<AlertInput, 'today' | 'timeZone'>,
): SampleWindow<Sample> => {
  const tomorrow = addDays(today, 1);
  const firstDate = addDays(tomorrow, -SAMPLE_WINDOW_DAY_COUNT);
  const startMs = getDayStartMs(firstDate, timeZone);
  const endMs = getDayStartMs(tomorrow, timeZone);
  const windowSamples = samples
    .filter(({ timestampMs }) => startMs <= timestampMs && timestampMs < endMs)
    .sort((left, right) => left.timestampMs - right.timestampMs);

  const days: SampleDay<Sample>[] = [];
  let dayEndMs = startMs;
  for (const sample of windowSamples) {
    if (sample.timestampMs >= dayEndMs) {
      const date = getLocalDate(sample.timestampMs, timeZone);
      const dayStartMs = getDayStartMs(date, timeZone);
      dayEndMs = getDayStartMs(addDays(date, 1), timeZone);
      days.push({ date, dayStartMs, isComplete: date < today, samples: [] });
    }
    days.at(-1)?.samples.push(sample);
  }
  return { windowStart: days[0]?.date ?? tomorrow, days };
};
