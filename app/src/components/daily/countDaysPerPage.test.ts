import { expect, test } from 'vitest';

import { countDaysPerPage } from './countDaysPerPage';

test.each([
  { chartWidth: 272, dayCount: 5 },
  { chartWidth: 327, dayCount: 6 },
  { chartWidth: 342, dayCount: 7 },
  { chartWidth: 800, dayCount: 7 },
])(
  'a chart of $chartWidth points shows $dayCount days',
  ({ chartWidth, dayCount }) => {
    expect(countDaysPerPage(chartWidth)).toBe(dayCount);
  },
);
