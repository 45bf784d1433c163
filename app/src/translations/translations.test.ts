import { expect, test } from 'vitest';

import { de } from './de';
import { en } from './en';

/** Replaces each text with the sorted list of its placeholders. */
const extractPlaceholders = (translations: object) =>
  JSON.parse(JSON.stringify(translations), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(en)).toEqual(extractPlaceholders(de));
});
