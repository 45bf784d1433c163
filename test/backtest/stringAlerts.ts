import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { sample as drawSample } from 'simple-statistics';

import type {
  AlertInput,
  AlertType,
  StringSample,
} from '@sonnensoll/core/alerts';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { getLocalDate, listDates } from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import { roundToDecimals, sumBy } from '@sonnensoll/core/math';
import { computeSunPosition } from '@sonnensoll/core/solar';

import type { FieldSystem } from './fieldSystem';
import type { DelaySummary } from './replayAlerts';
import {
  DAYS_PER_YEAR,
  getDateRange,
  listFaultRanges,
  measureDelayDays,
  replayAlerts,
  summarizeDelays,
} from './replayAlerts';

/** The field data does not state the strings' sizes or faces. */
const ASSUMED_MODULE_COUNT = 10;
const DRAW_COUNT = 200;
const SPARSE_READINGS_PER_DAY = 2;
const FAULT_STEP_DAYS = 7;
const FAULT_DURATION_DAYS = 42;

interface StringFault {
  type: AlertType;
  powerFactor: number;
  voltageFactor: number;
}

interface FaultReport {
  dead: DelaySummary | null;
  at60Pct: DelaySummary | null;
  twoOfTenBypassed: DelaySummary | null;
}

export interface StringAlertReport {
  stringAlerts: number;
  injectedStringFaults: FaultReport;
  twoReadingsPerDay: {
    drawCount: number;
    falseAlertsPerYear: number;
    injectedStringFaults: FaultReport;
  };
}

type SampleSelector = (range: DateRange, seed: number) => StringSample[];

export const injectFault = (
  samples: readonly StringSample[],
  faultyInputId: string | undefined,
  { powerFactor, voltageFactor }: Omit<StringFault, 'type'>,
): StringSample[] =>
  samples.map(({ timestampMs, inputs }) => ({
    timestampMs,
    inputs: inputs.map(input =>
      input.inputId === faultyInputId
        ? {
            inputId: input.inputId,
            powerW: input.powerW * powerFactor,
            voltageV: input.voltageV && input.voltageV * voltageFactor,
          }
        : input,
    ),
  }));

const toReplayData = (
  inputIds: readonly string[],
  stringSamples: readonly StringSample[],
): Pick<AlertInput, 'getDay' | 'inverter'> => ({
  getDay: () => undefined,
  inverter: {
    strings: inputIds.map(inputId => ({
      id: inputId,
      name: inputId,
      inputId,
      roofFaceId: 'face',
      moduleCount: ASSUMED_MODULE_COUNT,
      nominalVoltageV: null,
    })),
    stringSamples,
    batterySamples: [],
    contactAttempts: [],
    getFaceHours: () => undefined,
  },
});

/** Picks two samples of each day at random, as a phone might read them. */
export const drawSparseSamples = (
  samplesByDay: readonly StringSample[][],
  seed: number,
): StringSample[] => {
  const generator = mersenne(seed);
  return samplesByDay.flatMap(samples =>
    drawSample(samples, SPARSE_READINGS_PER_DAY, () =>
      uniformFloat64(generator),
    ),
  );
};

/** Injects each fault at many dates, into the strings in turn. */
const measureFaults = (
  system: FieldSystem,
  inputIds: readonly string[],
  dates: readonly IsoDate[],
  selectSamples: SampleSelector,
): FaultReport => {
  const ranges = listFaultRanges(dates, FAULT_STEP_DAYS, FAULT_DURATION_DAYS);
  const measureFault = (fault: StringFault): DelaySummary | null =>
    summarizeDelays(
      ranges.map((range, index) => {
        const inputId = inputIds[index % inputIds.length];
        const samples = injectFault(
          selectSamples(range, index),
          inputId,
          fault,
        );
        return measureDelayDays(
          system,
          toReplayData(inputIds, samples),
          range,
          alert => alert.type === fault.type && alert.stringId === inputId,
        );
      }),
    );
  return {
    dead: measureFault({
      type: 'stringFail',
      powerFactor: 0,
      voltageFactor: 0,
    }),
    at60Pct: measureFault({
      type: 'stringLow',
      powerFactor: 0.6,
      voltageFactor: 1,
    }),
    twoOfTenBypassed: measureFault({
      type: 'bypass',
      powerFactor: 0.8,
      voltageFactor: 0.8,
    }),
  };
};

/** `samples` must be in time order. They are replayed without weather. */
export const backtestStringAlerts = (
  system: FieldSystem,
  samples: readonly StringSample[],
): StringAlertReport => {
  const samplesByDate = groupBy(samples, ({ timestampMs }) =>
    getLocalDate(timestampMs, system.timeZone),
  );
  const dates = [...samplesByDate.keys()];
  const fullRange = getDateRange(dates);
  const inputIds = [
    ...new Set(
      samples.flatMap(({ inputs }) => inputs.map(input => input.inputId)),
    ),
  ];
  const daylightSamplesByDate = new Map(
    [...samplesByDate].map(([date, daySamples]) => [
      date,
      daySamples.filter(
        ({ timestampMs }) =>
          computeSunPosition(timestampMs, system).elevationDeg > 0,
      ),
    ]),
  );

  const selectAll: SampleSelector = range =>
    listDates(range).flatMap(date => samplesByDate.get(date) ?? []);
  const selectSparse: SampleSelector = (range, seed) =>
    drawSparseSamples(
      listDates(range).map(date => daylightSamplesByDate.get(date) ?? []),
      seed,
    );
  const countAlerts = (selected: readonly StringSample[]): number =>
    replayAlerts(system, toReplayData(inputIds, selected), fullRange).length;
  const falseAlertCount = sumBy([...Array(DRAW_COUNT).keys()], seed =>
    countAlerts(selectSparse(fullRange, seed)),
  );
  const drawnYearCount = (DRAW_COUNT * dates.length) / DAYS_PER_YEAR;

  return {
    stringAlerts: countAlerts(samples),
    injectedStringFaults: measureFaults(system, inputIds, dates, selectAll),
    twoReadingsPerDay: {
      drawCount: DRAW_COUNT,
      falseAlertsPerYear: roundToDecimals(falseAlertCount / drawnYearCount, 3),
      injectedStringFaults: measureFaults(
        system,
        inputIds,
        dates,
        selectSparse,
      ),
    },
  };
};
