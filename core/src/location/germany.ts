import type { Coordinates } from './coordinates';
import { roundCoordinates } from './coordinates';

// A coarse outline as [lat, lon], clockwise from the North Sea. It runs a few
// kilometres outside the border, so that rounding never excludes a German roof.
// prettier-ignore
const OUTLINE: readonly (readonly [number, number])[] = [
  [55.15, 8.2], [55.1, 8.6], [54.97, 8.8], [54.92, 9.7], [54.75, 10.3],
  [54.6, 11.4], [54.55, 12.4], [54.8, 13.5], [54.4, 13.95], [53.95, 14.28],
  [53.3, 14.5], [53.02, 14.42], [52.88, 14.25], [52.58, 14.72], [52.38, 14.62],
  [52.26, 14.8], [52.04, 14.82], [51.8, 14.72], [51.55, 14.82], [51.48, 15.03],
  [51.25, 15.11], [50.78, 14.88], [50.76, 14.6], [50.85, 14.4], [50.66, 13.85],
  [50.53, 13.35], [50.34, 13.0], [50.32, 12.58], [50.12, 12.36], [50.07, 12.33],
  [49.98, 12.6], [49.75, 12.56], [49.47, 12.75], [49.35, 13.08], [49.02, 13.55],
  [48.78, 13.92], [48.46, 13.82], [48.48, 13.55], [48.28, 13.45], [48.12, 12.92],
  [47.85, 13.04], [47.76, 13.02], [47.68, 13.17], [47.42, 13.08], [47.44, 12.85],
  [47.58, 12.65], [47.57, 12.1], [47.52, 11.6], [47.34, 11.3], [47.34, 10.92],
  [47.47, 10.7], [47.33, 10.5], [47.21, 10.15], [47.4, 9.95], [47.5, 9.7],
  [47.6, 9.2], [47.6, 8.75], [47.52, 8.55], [47.49, 7.9], [47.5, 7.65],
  [47.58, 7.54], [47.7, 7.45], [48.12, 7.5], [48.62, 7.75], [48.92, 8.05],
  [49.0, 7.6], [49.06, 7.3], [49.06, 7.0], [49.11, 6.68], [49.42, 6.3],
  [49.62, 6.31], [49.75, 6.38], [49.85, 6.14], [50.08, 6.04], [50.35, 6.2],
  [50.5, 6.12], [50.75, 5.92], [51.05, 5.78], [51.17, 6.0], [51.4, 6.12],
  [51.72, 5.88], [51.88, 5.9], [51.97, 6.2], [51.96, 6.6], [52.15, 6.7],
  [52.28, 6.95], [52.39, 6.92], [52.45, 6.63], [52.7, 6.64], [52.71, 6.98],
  [53.0, 7.12], [53.25, 7.1], [53.35, 6.9], [53.6, 6.5], [54.25, 7.7],
];

/**
 * Even-odd test against a coarse outline of Germany. It rounds `coordinates`
 * first, so that the phone and the server decide alike.
 */
export const isInGermany = (coordinates: Coordinates): boolean => {
  const { lat, lon } = roundCoordinates(coordinates);
  const crossedEdges = OUTLINE.filter(([endLat, endLon], index) => {
    const [startLat, startLon] = OUTLINE.at(index - 1) ?? [endLat, endLon];
    const spansLatitude = startLat > lat !== endLat > lat;
    const edgeLon =
      startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
    return spansLatitude && lon < edgeLon;
  });
  return crossedEdges.length % 2 === 1;
};
