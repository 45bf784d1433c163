import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy } from '@sonnensoll/core/math';
import { openYieldFile, previewYieldImport } from '@sonnensoll/core/yieldFiles';

import type { ConformanceSuite } from '../suite';
import type { YieldSample } from '../yieldSamples';
import { YIELD_SAMPLES } from '../yieldSamples';
import { createYieldVariants } from '../yieldVariants';

/** The expected values are rounded to 1 Wh. */
const TOLERANCE_KWH = 0.0011;

const assertKwh = (actual: number, expected: number): void => {
  assert.ok(
    Math.abs(actual - expected) <= TOLERANCE_KWH,
    `Expected ${expected} kWh, got ${actual} kWh`,
  );
};

const checkSample = async (
  bytes: Uint8Array,
  sample: YieldSample,
): Promise<void> => {
  const file = await openYieldFile(bytes);
  if (sample.question) {
    const { questions } = await previewYieldImport(file);
    assert.equal(questions[0]?.code, sample.question.code);
  }
  const { questions, yields } = await previewYieldImport(file, {
    choices: sample.question?.choices,
  });
  assert.deepEqual(questions, []);
  assert.ok(yields);

  const [first, last, totalKwh] = sample.expected;
  assert.deepEqual([yields.first, yields.last], [first, last]);
  assertKwh(yields.totalKwh, totalKwh);
  if (sample.dayCount !== undefined || sample.spanCount !== undefined) {
    assert.equal(yields.days.length, sample.dayCount ?? 0);
    assert.equal(yields.spans.length, sample.spanCount ?? 0);
  }
  for (const [prefix, expectedKwh] of Object.entries(
    sample.subtotalsKwh ?? {},
  )) {
    const periods: { kwh: number }[] = [
      ...yields.days.filter(({ date }) => date.startsWith(prefix)),
      ...yields.spans.filter(({ from }) => from.startsWith(prefix)),
    ];
    assertKwh(
      sumBy(periods, ({ kwh }) => kwh),
      expectedKwh,
    );
  }
};

const runSuite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  for (const [fileName, sample] of Object.entries(YIELD_SAMPLES)) {
    let variants: Record<string, Buffer> = {};
    await runCheck(fileName, async () => {
      const bytes = await readFile(
        join(samplesDirectory, 'yield-exports', fileName),
      );
      variants = createYieldVariants(fileName, bytes);
      await checkSample(bytes, sample);
    });
    for (const [name, variant] of Object.entries(variants)) {
      await runCheck(`${fileName} with ${name}`, () =>
        checkSample(variant, sample),
      );
    }
  }
};

export default runSuite;
