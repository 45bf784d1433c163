import fc from 'fast-check';
import { expect, it } from 'vitest';

import { roundCoordinates } from '@sonnensoll/core/location';

import {
  computeCellBounds,
  listCellIds,
  toCellCenter,
  toCellId,
} from './cells';

const positions = fc.record({
  lat: fc.double({ min: 47, max: 55, noNaN: true }),
  lon: fc.double({ min: 6, max: 15, noNaN: true }),
});

it('stores a position in the cell that the phone rounds it to', () => {
  fc.assert(
    fc.property(positions, position => {
      expect(toCellCenter(toCellId(position))).toEqual(
        roundCoordinates(position),
      );
    }),
  );
});

it('covers a cell and its eight neighbours with a small margin', () => {
  fc.assert(
    fc.property(positions, position => {
      expect(
        listCellIds(computeCellBounds(roundCoordinates(position), 80)),
      ).toHaveLength(9);
    }),
  );
});
