import { describe, expect, it } from 'vitest';

import { splitAddress } from './splitAddress';

describe('splitAddress', () => {
  it.each([
    ['Wildstr. 49, Essen', 'wildstr', '49', null, 'essen'],
    ['wildstraße 49 45356 essen', 'wildstrasse', '49', '45356', 'essen'],
    ['45356 Essen, Wildstr. 49 A', 'wildstr', '49a', '45356', 'essen'],
    ['Ulm Karl-Marx-Str. 12/1', 'karl marx str', '12/1', null, 'ulm'],
    ['Am Hang 3 - 5 Ulm', 'am hang', '3-5', null, 'ulm'],
    ['Am Hang 3 D-89073 Ulm', 'am hang', '3', '89073', 'd ulm'],
    ['Hangweg 3\n890', 'hangweg', '3', '890', ''],
    ['Platz des 4. Juli 8, Ulm', 'platz des 4 juli', '8', null, 'ulm'],
    ['49 Wildstr, Essen', 'wildstr', '49', null, 'essen'],
  ])('splits %j', (text, street, houseNumber, postcode, otherText) => {
    const parts = splitAddress(text);

    expect(parts).toMatchObject({ houseNumber, postcode });
    expect(parts.streetWords.join(' ')).toBe(street);
    expect(parts.otherWords.join(' ')).toBe(otherText);
  });
});
