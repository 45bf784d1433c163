import type { IsoDate } from '../../calendar';
import { MS_PER_HOUR } from '../../calendar';
import type { InverterData, MonitoredString, StringSample } from '../inputs';
import type { SampleDay } from '../sampleDays';

/** An input without current still reads a watt or two of noise. */
const MAX_NOISE_W = 2;

/** One string's values on one day. NaN marks a value that was not reported. */
export interface StringSeries {
  definition: MonitoredString;
  powersW: number[];
  voltagesV: number[];
  /** The face's expected kWh per kWp by hour index, once it has arrived. */
  expectedHours: readonly number[] | undefined;
}

/** One day's samples as columns, all indexed like `timestampsMs`. */
export interface StringDay {
  date: IsoDate;
  isComplete: boolean;
  timestampsMs: number[];
  hourIndexes: number[];
  series: StringSeries[];
}

/** One string on one day, and the strings that it can be compared with. */
export interface StringComparison {
  day: StringDay;
  own: StringSeries;
  others: StringSeries[];
  sameFacePeers: StringSeries[];
  /** Empty until the hourly expectation has arrived. */
  otherFacePeers: StringSeries[];
}

export const getPowerW = (series: StringSeries, index: number): number =>
  series.powersW[index] ?? NaN;

export const getModulePowerW = (series: StringSeries, index: number): number =>
  getPowerW(series, index) / series.definition.moduleCount;

export const isProducing = (powerW: number): boolean => powerW > MAX_NOISE_W;

/** Not the negation of `isProducing`: both are false for NaN. */
export const isAtZero = (powerW: number): boolean => powerW <= MAX_NOISE_W;

export const getExpectedKwhPerKwp = (
  day: StringDay,
  series: StringSeries,
  index: number,
): number => series.expectedHours?.[day.hourIndexes[index] ?? 0] ?? 0;

export const toStringDay = (
  { date, dayStartMs, isComplete, samples }: SampleDay<StringSample>,
  { strings, getFaceHours }: Pick<InverterData, 'strings' | 'getFaceHours'>,
): StringDay => ({
  date,
  isComplete,
  timestampsMs: samples.map(sample => sample.timestampMs),
  hourIndexes: samples.map(sample =>
    Math.floor((sample.timestampMs - dayStartMs) / MS_PER_HOUR),
  ),
  series: strings.map(definition => {
    const inputs = samples.map(sample =>
      sample.inputs.find(input => input.inputId === definition.inputId),
    );
    return {
      definition,
      powersW: inputs.map(input => input?.powerW ?? NaN),
      voltagesV: inputs.map(input => input?.voltageV ?? NaN),
      expectedHours: getFaceHours(definition.roofFaceId, date),
    };
  }),
});

/** Returns one comparison per string, in the order of `day.series`. */
export const listComparisons = (day: StringDay): StringComparison[] =>
  day.series.map(own => {
    const others = day.series.filter(series => series !== own);
    const isOnSameFace = ({ definition }: StringSeries): boolean =>
      definition.roofFaceId === own.definition.roofFaceId;
    return {
      day,
      own,
      others,
      sameFacePeers: others.filter(isOnSameFace),
      otherFacePeers: others.filter(
        peer => !isOnSameFace(peer) && own.expectedHours && peer.expectedHours,
      ),
    };
  });

export const filterSampleIndexes = (
  day: StringDay,
  predicate: (index: number) => boolean,
): number[] => day.timestampsMs.map((_, index) => index).filter(predicate);
