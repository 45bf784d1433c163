// Sæmundsson (1986), "Atmospheric refraction", Sky and Telescope 72, 70:
// 1.02′ ÷ tan(h + 10.3 ÷ (h + 5.11)) for an elevation h in degrees. It is used
// here in radians and in its small-angle form, as it matters only at low sun.

/** Adds refraction to the sine of an elevation between 0° and 90°. */
export const computeApparentSinElevation = (sinElevation: number): number =>
  sinElevation +
  (0.0002967 * (1 - sinElevation * sinElevation)) /
    (sinElevation + 0.003138 / (sinElevation + 0.08919));
