export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

export const toRadians = (angleDeg: number): number =>
  (angleDeg * Math.PI) / 180;

export const toDegrees = (angleRad: number): number =>
  (angleRad * 180) / Math.PI;

/** Rounds to two decimals, about 1 km. Nothing finer may leave the phone. */
const roundCoordinate = (angleDeg: number): number =>
  Math.round(angleDeg * 100) / 100;

export const roundCoordinates = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: roundCoordinate(lat),
  lon: roundCoordinate(lon),
});

/** Great-circle distance by the haversine formula. */
export const computeDistanceKm = (
  start: Coordinates,
  end: Coordinates,
): number => {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
};
