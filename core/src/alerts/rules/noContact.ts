import type { IsoDate } from '../../calendar';
import { countDays } from '../../calendar';
import type { Coordinates } from '../../location';
import { computeSunPosition } from '../../solar';
import type { Finding } from '../finding';
import { appendEvidence } from '../finding';
import type { ContactAttempt } from '../inputs';
import type { SampleDay } from '../sampleDays';

const MIN_SILENT_DAY_COUNT = 3;
/** Under a lower sun a healthy inverter may be asleep. */
const MIN_SUN_ELEVATION_DEG = 8;

interface SilentDay {
  date: IsoDate;
  isHomeAssumed: boolean;
}

const findOpening = (silentDays: readonly SilentDay[]): Finding['opening'] => {
  const first = silentDays[0];
  const last = silentDays.at(-1);
  if (
    !first ||
    !last ||
    countDays({ from: first.date, to: last.date }) < MIN_SILENT_DAY_COUNT
  ) {
    return undefined;
  }
  return {
    startDate: first.date,
    isHomeAssumed: silentDays.some(day => day.isHomeAssumed),
  };
};

/**
 * Opens when attempts at home in daylight have failed over 3 calendar days,
 * with no success in between.
 */
export const assessContact = (
  days: readonly SampleDay<ContactAttempt>[],
  coordinates: Coordinates,
): Finding[] => {
  const isConclusive = ({ network, timestampMs }: ContactAttempt): boolean =>
    network !== 'other' &&
    computeSunPosition(timestampMs, coordinates).elevationDeg >=
      MIN_SUN_ELEVATION_DEG;

  let silentDays: SilentDay[] = [];
  const findings: Finding[] = [];
  for (const { date, samples } of days) {
    const successIndex = samples.findIndex(attempt => attempt.isSuccess);
    const hasAnswered = successIndex >= 0;
    // Failures before a success count, as a check in between has seen them.
    const failures = samples
      .slice(0, hasAnswered ? successIndex : samples.length)
      .filter(isConclusive);
    if (failures.length > 0) {
      const isHomeAssumed = failures.every(({ network }) => network !== 'home');
      silentDays = appendEvidence(silentDays, { date, isHomeAssumed });
    }
    if (failures.length > 0 || hasAnswered) {
      findings.push({
        date,
        state: hasAnswered ? 'normal' : 'faulty',
        ratio: null,
        affectedKwh: 0,
        opening: findOpening(silentDays),
      });
    }
    if (hasAnswered) {
      silentDays = [];
    }
  }
  return findings;
};
