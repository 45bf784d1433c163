import assert from 'node:assert/strict';
import { join } from 'node:path';

import { runBacktest } from '../../backtest/runBacktest';
import type { ConformanceSuite } from '../suite';

const YIELD_FIGURES = [
  'monthlyErrorPct',
  'sunnyDayErrorPct',
  'alertsPerYear',
  'outageMedianDays',
  'halfLostMedianDays',
] as const;

const ALERT_TARGETS = {
  alertsPerYear: 0.5,
  outageMedianDays: 2,
  halfLostMedianDays: 5,
};

const SITES = [
  {
    name: 'utrecht',
    targets: { monthlyErrorPct: 7, sunnyDayErrorPct: 11.8, ...ALERT_TARGETS },
  },
  {
    name: 'golden-serf-east',
    targets: { monthlyErrorPct: 4, sunnyDayErrorPct: 10.3, ...ALERT_TARGETS },
  },
];

/** Explained in docs/alerts.md. Any other value above its target fails. */
const KNOWN_MISSES: Record<string, number> = {
  'utrecht: halfLostMedianDays': 6,
};

const STRING_FAULTS = ['dead', 'at60Pct', 'twoOfTenBypassed'] as const;

const runSuite: ConformanceSuite = async ({
  samplesDirectory,
  runCheck,
  reportMiss,
}) => {
  const checkAtMost = (
    label: string,
    value: number | null | undefined,
    target: number,
  ): Promise<void> =>
    runCheck(`${label} is ${String(value)}, at most ${target}`, () => {
      assert.ok(typeof value === 'number' && value <= target);
    });

  for (const { name, targets } of SITES) {
    const report = runBacktest(join(samplesDirectory, 'field', name));
    for (const figure of YIELD_FIGURES) {
      const label = `${name}: ${figure}`;
      const value = report[figure];
      if (value === KNOWN_MISSES[label]) {
        reportMiss(`${label} is ${String(value)}, target ${targets[figure]}`);
      } else {
        await checkAtMost(label, value, targets[figure]);
      }
    }
  }

  const report = runBacktest(join(samplesDirectory, 'field/oberpfalz-strings'));
  const sparseReport = report.twoReadingsPerDay;
  await checkAtMost('oberpfalz-strings: stringAlerts', report.stringAlerts, 0);
  await checkAtMost(
    'two readings a day: falseAlertsPerYear',
    sparseReport?.falseAlertsPerYear,
    0.1,
  );
  for (const fault of STRING_FAULTS) {
    await runCheck(`every injected "${fault}" string is found`, () => {
      assert.equal(report.injectedStringFaults?.[fault]?.foundPct, 100);
    });
    await runCheck(`two readings a day find every "${fault}" string`, () => {
      assert.equal(sparseReport?.injectedStringFaults[fault]?.foundPct, 100);
    });
  }
};

export default runSuite;
