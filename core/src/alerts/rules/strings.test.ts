import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { InverterData, StringSample } from '..';
import { evaluateAlerts } from '..';
import {
  createDays,
  createInverterInput,
  createStrings,
  createStringSample,
  getDate,
  listIndexes,
  runChecks,
} from '../testFixtures';

const evaluateSamples = (
  todayIndex: number,
  stringSamples: StringSample[],
  overrides: Partial<InverterData> = {},
) =>
  evaluateAlerts(
    createInverterInput(todayIndex, { stringSamples, ...overrides }),
  );

/** Creates readings at 10:00 and 14:00 of each day. */
const createDailySamples = (
  dayIndexes: number[],
  powersW: number[],
  voltagesV?: number[],
) =>
  dayIndexes.flatMap(dayIndex =>
    [10, 14].map(hour =>
      createStringSample(dayIndex, hour, powersW, voltagesV),
    ),
  );

describe('string failed', () => {
  it('opens on one reading while the others are at 1.2 kW', () => {
    expect(
      evaluateSamples(0, [createStringSample(0, 12, [0, 1200])]),
    ).toMatchObject([{ type: 'stringFail', stringId: 's0', status: 'open' }]);
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('after %i minutes of weak light has %i alerts', (minutes, alertCount) => {
    const samples = [12, 12 + minutes / 60].map(hour =>
      createStringSample(0, hour, [0, 300]),
    );

    expect(evaluateSamples(0, samples)).toHaveLength(alertCount);
  });

  it('restarts the 30 minutes when the string produces', () => {
    const samples = [0, 250, 0].map((powerW, index) =>
      createStringSample(0, 12 + index, [powerW, 300]),
    );

    expect(evaluateSamples(0, samples)).toEqual([]);
  });

  it('finds two dead strings of three', () => {
    const strings = createStrings(['south', 'south', 'south']);

    expect(
      evaluateSamples(0, createDailySamples([0], [0, 0, 1500]), { strings }),
    ).toMatchObject([{ stringId: 's0' }, { stringId: 's1' }]);
  });

  it('ignores a start-up spike at sunrise', () => {
    expect(evaluateSamples(0, [createStringSample(0, 6, [0, 5000])])).toEqual(
      [],
    );
  });

  it('ignores an input without a configured string', () => {
    expect(
      evaluateSamples(0, createDailySamples([0], [1200, 1200, 0])),
    ).toEqual([]);
  });

  it('does not take an unreported input as 0 W', () => {
    expect(evaluateSamples(3, createDailySamples([0, 1, 2], [1200]))).toEqual(
      [],
    );
  });

  it('is not also reported as low or bypassed', () => {
    const samples = createDailySamples(listIndexes(5), [0, 1200], [0, 360]);

    expect(evaluateSamples(5, samples)).toMatchObject([{ type: 'stringFail' }]);
  });

  it("closes with the string's share of the energy, also of days without readings", () => {
    const samples = [
      ...createDailySamples([0], [0, 1200]),
      ...createDailySamples([4], [1200, 1200]),
    ];

    expect(evaluateSamples(5, samples)).toMatchObject([
      { status: 'closed', missingKwh: 4 * 10 },
    ]);
  });

  it('leaves a total outage to the alert of the system', () => {
    const stringSamples = createDailySamples([0, 1], [0, 120]);
    const input = createInverterInput(
      2,
      { stringSamples },
      createDays([0.03, 0.03]),
    );

    expect(evaluateAlerts(input)).toMatchObject([{ type: 'underperform' }]);
  });

  it('stays one alert with its whole loss beyond the sample window', () => {
    const stringSamples = createDailySamples(listIndexes(200), [0, 1200]);
    const days = createDays(Array(200).fill(0.8));
    const inputs = [1, 30, 60, 150, 200].map(todayIndex =>
      createInverterInput(todayIndex, { stringSamples }, days),
    );

    expect(runChecks(inputs).alerts).toMatchObject([
      { status: 'open', startDate: getDate(0), missingKwh: 200 * 10 },
    ]);
  });

  it('is withdrawn when its string is removed', () => {
    const stringSamples = createDailySamples([0], [0, 1200]);
    const { alerts } = runChecks([
      createInverterInput(0, { stringSamples }),
      createInverterInput(0, { stringSamples, strings: [] }),
    ]);

    expect(alerts).toMatchObject([{ status: 'withdrawn' }]);
  });
});

describe('string low', () => {
  it('opens on 3 bright days, skipping dull ones', () => {
    const samples = [
      ...createDailySamples([0, 1, 3], [600, 1000]),
      ...createDailySamples([2], [300, 300]),
    ];

    expect(evaluateSamples(4, samples)).toMatchObject([
      { type: 'stringLow', stringId: 's0', openedDate: getDate(3) },
    ]);
  });

  it('ignores a shadow that is only seen at one hour', () => {
    const samples = listIndexes(5).map(dayIndex =>
      createStringSample(dayIndex, 9, [300, 1000]),
    );

    expect(evaluateSamples(5, samples)).toEqual([]);
  });

  it('compares power per module', () => {
    const strings = createStrings(['south', 'south']);
    strings[0]!.moduleCount = 6;

    expect(
      evaluateSamples(3, createDailySamples([0, 1, 2], [600, 1000]), {
        strings,
      }),
    ).toEqual([]);
  });

  it.each([
    { eastKwhPerKwp: undefined, alertCount: 0 },
    { eastKwhPerKwp: 0.41, alertCount: 0 },
    { eastKwhPerKwp: 0.5, alertCount: 1 },
    { eastKwhPerKwp: 0.9, alertCount: 0 },
  ])(
    'across faces has $alertCount alerts if its face expects $eastKwhPerKwp against 0.5',
    ({ eastKwhPerKwp, alertCount }) => {
      const hoursByFace = new Map([
        ['east', eastKwhPerKwp ? Array(24).fill(eastKwhPerKwp) : undefined],
        ['west', Array(24).fill(0.5)],
      ]);

      const alerts = evaluateSamples(
        3,
        createDailySamples([0, 1, 2], [600, 1000]),
        {
          strings: createStrings(['east', 'west']),
          getFaceHours: faceId => hoursByFace.get(faceId),
        },
      );

      expect(alerts).toHaveLength(alertCount);
    },
  );
});

describe('bypassed modules', () => {
  it.each([0.8, 0.6])(
    'open a single alert at %d of power and voltage',
    share => {
      const samples = createDailySamples(
        [0, 1, 2],
        [1000 * share, 1000],
        [360 * share, 360],
      );

      expect(evaluateSamples(3, samples)).toMatchObject([
        { type: 'bypass', stringId: 's0' },
      ]);
    },
  );

  it('ignore heat that lowers the voltage of all strings', () => {
    expect(
      evaluateSamples(
        3,
        createDailySamples([0, 1, 2], [3000, 3000], [290, 290]),
      ),
    ).toEqual([]);
  });

  it.each([
    [325, 0],
    [275, 1],
  ])(
    'on a lone hot 380 V string at %i V give %i alerts',
    (voltageV, alertCount) => {
      const samples = createDailySamples([0, 1, 2], [3000], [voltageV]);

      expect(
        evaluateSamples(3, samples, { strings: createStrings(['south']) }),
      ).toHaveLength(alertCount);
    },
  );
});

describe('for any series of string faults', () => {
  const PHASE_DAY_COUNT = 7;
  const phasesArbitrary = fc.array(
    fc.record({
      powerW: fc.constantFrom(0, 400, 800),
      voltageV: fc.constantFrom(280, 360),
      dayOffsets: fc.subarray(listIndexes(PHASE_DAY_COUNT)),
    }),
    { minLength: 12, maxLength: 12 },
  );

  it('daily checks end with the same alerts as one every three weeks', () => {
    fc.assert(
      fc.property(phasesArbitrary, phases => {
        const stringSamples = phases.flatMap(
          ({ powerW, voltageV, dayOffsets }, phaseIndex) =>
            createDailySamples(
              dayOffsets.map(offset => phaseIndex * PHASE_DAY_COUNT + offset),
              [powerW, 800],
              [voltageV, 360],
            ),
        );
        const checkOn = (dayIndexes: number[]) =>
          runChecks(
            dayIndexes.map(dayIndex =>
              createInverterInput(dayIndex, { stringSamples }),
            ),
          ).alerts;

        expect(checkOn([21, 42, 63, 84])).toEqual(checkOn(listIndexes(85)));
      }),
      { numRuns: 10 },
    );
  });
});
