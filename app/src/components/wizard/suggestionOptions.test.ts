import { expect, test } from 'vitest';

import type { AddressSuggestion } from '@sonnensoll/core/places';

import { i18n } from '@/translations/i18n';
import { getFormatter } from '@/utils/getFormatter';

import { listSuggestionOptions } from './suggestionOptions';

const createSuggestion = (street: string, lat: number): AddressSuggestion => ({
  id: `${street},${lat}`,
  place: { postcode: null, town: 'Aalen', state: '', lat: 48.84, lon: 10.09 },
  street: {
    street,
    town: 'Aalen',
    postcode: null,
    houseNumber: '5',
    cells: [{ lat, lon: 10.09 }],
  },
});

const listDescriptions = (...suggestions: AddressSuggestion[]) =>
  listSuggestionOptions(
    suggestions,
    i18n.getFixedT('en'),
    getFormatter('en'),
  ).map(({ description }) => description);

test('two streets of one name in one town are told apart by position', () => {
  expect(
    listDescriptions(
      createSuggestion('Hauptstraße', 48.88),
      createSuggestion('Hauptstraße', 48.82),
    ),
  ).toEqual([
    'Aalen · North, about 4\u00a0km from the centre',
    'Aalen · South, about 2\u00a0km from the centre',
  ]);
});

test('streets of different names show only their town', () => {
  expect(
    listDescriptions(
      createSuggestion('Hauptstraße', 48.88),
      createSuggestion('Hauffstraße', 48.82),
    ),
  ).toEqual(['Aalen', 'Aalen']);
});
