import { expect, test } from 'vitest';

import { parseTypedDate } from './parseTypedDate';

test.each([
  '01.03.2026',
  '1.3.2026',
  '1.3.26',
  '01/03/2026',
  '1,3,2026',
  '2026-03-01',
  '01032026',
  ' 1. 3. 2026 ',
])('parses "%s" as 1 March 2026', text => {
  expect(parseTypedDate(text)).toBe('2026-03-01');
});

test.each(['', '29.02.2027', '1.13.2026', '1.3.', '1.3.202', 'gestern'])(
  'rejects "%s"',
  text => {
    expect(parseTypedDate(text)).toBeUndefined();
  },
);
