/** Clockwise from north, 45° apart. */
export const COMPASS_POINTS = [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
] as const;

export const COMPASS_STEP_DEG = 360 / COMPASS_POINTS.length;

export const getCompassPoint = (
  azimuthDeg: number,
): (typeof COMPASS_POINTS)[number] =>
  COMPASS_POINTS[Math.round(azimuthDeg / COMPASS_STEP_DEG)] ?? 'N';
