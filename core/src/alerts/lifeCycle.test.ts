import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { alertSchema, evaluateAlerts, planNotifications } from '.';
import {
  createDay,
  createDays,
  createYieldInput,
  getDate,
  listIndexes,
  runChecks,
} from './testFixtures';

/** Each argument holds the ratios of all days, as known at one check. */
const checkRatios = (...checks: number[][]) =>
  runChecks(checks.map(ratios => createYieldInput(createDays(ratios))));

const checkDaily = (ratios: number[]) =>
  checkRatios(...ratios.map((_, index) => ratios.slice(0, index + 1)));

describe('notifications', () => {
  it('are one on opening, one reminder and one on closing', () => {
    expect(checkDaily([...Array(30).fill(0), 1, 1, 1]).stages).toEqual([
      'opened',
      'reminder',
      'closed',
    ]);
  });

  it('remind 7 days after the first one', () => {
    expect(checkDaily(Array(2 + 6).fill(0)).stages).toEqual(['opened']);
    expect(checkDaily(Array(2 + 7).fill(0)).stages).toEqual([
      'opened',
      'reminder',
    ]);
  });

  it('start again for a second outage', () => {
    expect(checkDaily([0, 0, 1, 1, 0, 0]).stages).toEqual([
      'opened',
      'closed',
      'opened',
    ]);
  });

  it('skip a back-filled outage that has ended', () => {
    const { alerts, stages } = checkRatios([], [0, 0, 0, 1, 1]);

    expect(alerts).toMatchObject([{ status: 'closed' }]);
    expect(stages).toEqual([]);
  });

  it('report a back-filled open outage without an immediate reminder', () => {
    const ratios = Array(30).fill(0);

    expect(checkRatios(ratios, ratios).stages).toEqual(['opened']);
  });

  it('keep their id when a check is killed before it logs them', () => {
    const input = createYieldInput(createDays([0, 0]));
    const storedAlerts = evaluateAlerts(input);
    const [first] = planNotifications(storedAlerts, {}, input.today);

    const alerts = evaluateAlerts({ ...input, storedAlerts });

    expect(planNotifications(alerts, {}, input.today)).toMatchObject([
      { id: first!.id },
    ]);
  });
});

describe('corrected data', () => {
  it.each([
    [
      'moves the start earlier',
      [
        [1, 1, 0, 0],
        [0, 0, 0, 0],
      ],
    ],
    [
      'moves the start later',
      [
        [0, 0],
        [1, 0],
        [1, 1, 0, 0],
      ],
    ],
    [
      'splits the outage',
      [
        [0, 0, 0, 0, 0, 0],
        [0, 0, 1, 1, 0, 0],
      ],
    ],
    [
      'removes and restores the outage',
      [
        [0, 0],
        [1, 1],
        [0, 0],
      ],
    ],
  ])('sends nothing twice when it %s', (_, checks) => {
    const { alerts, stages } = checkRatios(...checks);

    expect(stages).toEqual(['opened']);
    expect(alerts.filter(alert => alert.status === 'open')).toHaveLength(1);
  });

  it('withdraws an excused outage without "back to normal"', () => {
    const { alerts, stages } = runChecks([
      createYieldInput(createDays([0, 0])),
      createYieldInput(createDays([0, 0], { isExcused: true })),
    ]);

    expect(alerts).toMatchObject([{ status: 'withdrawn' }]);
    expect(stages).toEqual(['opened']);
  });
});

describe('the evaluation window', () => {
  it('keeps a longer outage as one alert with its whole loss', () => {
    const checks = listIndexes(16).map(index =>
      Array(50 * (index + 1)).fill(0.5),
    );

    expect(checkRatios(...checks).alerts).toMatchObject([
      { status: 'open', startDate: getDate(0), missingKwh: 800 * 10 },
    ]);
  });

  it('leaves a closed alert unchanged while moving past it', () => {
    const input = createYieldInput(createDays([0, 0, 0, 1, 1]));
    const laterInputs = listIndexes(15).map(index => ({
      ...input,
      today: getDate(360 + index),
    }));

    expect(runChecks([input, ...laterInputs]).alerts).toEqual(
      evaluateAlerts(input),
    );
  });
});

describe('for any series of days', () => {
  const PARAMETERS = { numRuns: 40 };
  const dayArbitrary = fc
    .tuple(
      fc.constantFrom(0, 0.5, 0.8, 1, 1),
      fc.constantFrom(true, true, false),
    )
    .map(([ratio, isSunny]) => createDay(ratio, { isSunny }));
  const daysArbitrary = fc.array(fc.option(dayArbitrary, { nil: undefined }), {
    minLength: 30,
    maxLength: 30,
  });

  it('daily checks end with the same alerts as a single check', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        const inputs = days.map((_, index) =>
          createYieldInput(days.slice(0, index + 1)),
        );

        expect(runChecks(inputs).alerts).toEqual(
          evaluateAlerts(createYieldInput(days)),
        );
      }),
      PARAMETERS,
    );
  });

  it('earlier versions of the data leave no trace but ids', () => {
    fc.assert(
      fc.property(daysArbitrary, daysArbitrary, (earlierDays, days) => {
        const { alerts } = runChecks([earlierDays, days].map(createYieldInput));
        const expected = evaluateAlerts(createYieldInput(days)).map(
          ({ id, ...alert }) => alert,
        );

        expect(
          alerts.filter(alert => alert.status !== 'withdrawn'),
        ).toMatchObject(expected);
      }),
      PARAMETERS,
    );
  });

  it('a repeated check after a correction changes nothing', () => {
    fc.assert(
      fc.property(daysArbitrary, daysArbitrary, (earlierDays, days) => {
        expect(
          runChecks([earlierDays, days, days].map(createYieldInput)),
        ).toEqual(runChecks([earlierDays, days].map(createYieldInput)));
      }),
      PARAMETERS,
    );
  });

  it('alerts survive storage as JSON', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        const alerts = evaluateAlerts(createYieldInput(days));

        expect(
          alertSchema.array().parse(JSON.parse(JSON.stringify(alerts))),
        ).toEqual(alerts);
      }),
      PARAMETERS,
    );
  });
});
