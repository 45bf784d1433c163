const MIN_POINTS_PER_MS = 0.008;
const MAX_POINTS_PER_MS = 0.09;
const MAX_VELOCITY_POWER_W = 15_000;

/**
 * Returns points per millisecond, with the sign of `powerW`. The square root
 * keeps a base load and a full roof both readable.
 */
export const computeCurrentVelocity = (powerW: number): number => {
  const fraction = Math.min(
    1,
    Math.sqrt(Math.abs(powerW) / MAX_VELOCITY_POWER_W),
  );
  return (
    Math.sign(powerW) *
    (MIN_POINTS_PER_MS + fraction * (MAX_POINTS_PER_MS - MIN_POINTS_PER_MS))
  );
};
