import { describe, expect, it } from 'vitest';

import { evaluateAlerts, findSlowDecline } from '.';
import { createDays, createYieldInput, getDate } from './testFixtures';

const findHint = (baselineDayCount: number, recentRatios: number[]) => {
  const input = createYieldInput(
    createDays([...Array(baselineDayCount).fill(1), ...recentRatios]),
  );
  return findSlowDecline(input, evaluateAlerts(input));
};

describe('findSlowDecline', () => {
  it('finds a drop of 15 %', () => {
    expect(findHint(60, Array(14).fill(0.85))).toEqual({
      from: getDate(60),
      to: getDate(73),
      recentRatio: 0.85,
      baselineRatio: 1,
    });
  });

  it('ignores a drop of 8 %', () => {
    expect(findHint(60, Array(14).fill(0.92))).toBeUndefined();
  });

  it('needs 60 days to compare with', () => {
    expect(findHint(59, Array(14).fill(0.85))).toBeUndefined();
  });

  it('ignores days that an alert explains', () => {
    expect(findHint(80, [0, 0, 0, 1, 1])).toBeUndefined();
  });
});
