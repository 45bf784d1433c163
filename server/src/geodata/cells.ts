import type { Coordinates } from '@sonnensoll/core/location';
import { roundToDecimals } from '@sonnensoll/core/math';
import { toCoordinates } from '@sonnensoll/core/roofs';

interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

const CELLS_PER_DEGREE = 100;

/** The cell of 51.50° N, 6.99° E has the id 5150_0699. */
export const CELL_ROW_STRIDE = 10_000;

/** A cell holds the positions that round to the same two decimals. */
export const toCellId = ({ lat, lon }: Coordinates): number =>
  Math.round(lat * CELLS_PER_DEGREE) * CELL_ROW_STRIDE +
  Math.round(lon * CELLS_PER_DEGREE);

export const toCellCenter = (cellId: number): Coordinates => ({
  lat: Math.floor(cellId / CELL_ROW_STRIDE) / CELLS_PER_DEGREE,
  lon: (cellId % CELL_ROW_STRIDE) / CELLS_PER_DEGREE,
});

/** Rounds to about a centimetre, which keeps responses short. */
export const roundPosition = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: roundToDecimals(lat, 7),
  lon: roundToDecimals(lon, 7),
});

/** Returns the bounds of the cell at `center`, extended by `marginM`. */
export const computeCellBounds = (
  center: Coordinates,
  marginM: number,
): Bounds => {
  const computeCorner = (sign: number): Coordinates => {
    const offsetDeg = (sign * 0.5) / CELLS_PER_DEGREE;
    return toCoordinates(
      { lat: center.lat + offsetDeg, lon: center.lon + offsetDeg },
      [sign * marginM, sign * marginM],
    );
  };
  return { southWest: computeCorner(-1), northEast: computeCorner(1) };
};

export const listCellIds = ({ southWest, northEast }: Bounds): number[] => {
  const firstId = toCellId(southWest);
  const lastId = toCellId(northEast);
  const columnCount = ((lastId - firstId) % CELL_ROW_STRIDE) + 1;
  const cellIds: number[] = [];
  for (let rowId = firstId; rowId <= lastId; rowId += CELL_ROW_STRIDE) {
    for (let column = 0; column < columnCount; column += 1) {
      cellIds.push(rowId + column);
    }
  }
  return cellIds;
};
