export interface ChartScale {
  /** `hourOffset` counts hours from the start of the day. */
  getX: (hourOffset: number) => number;
  getY: (value: number) => number;
}

interface CurvePaths {
  line: string;
  area: string;
}

/**
 * Draws one value per hour, at `hourFraction` of its hour. A null interrupts
 * the curve.
 */
export const buildCurvePaths = (
  values: readonly (number | null)[],
  { getX, getY }: ChartScale,
  hourFraction = 0.5,
): CurvePaths => {
  const paths = { line: '', area: '' };
  values.forEach((value, hourIndex) => {
    if (value === null) {
      return;
    }
    const [x, y] = [getX(hourIndex + hourFraction), getY(value)];
    if (typeof values[hourIndex - 1] !== 'number') {
      paths.line += `M${x} ${y}`;
      paths.area += `M${x} ${getY(0)}`;
    }
    paths.line += `L${x} ${y}`;
    paths.area += `L${x} ${y}`;
    if (typeof values[hourIndex + 1] !== 'number') {
      paths.area += `V${getY(0)}z`;
    }
  });
  return paths;
};
