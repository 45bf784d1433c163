import type { Coordinates } from '@sonnensoll/core/location';
import type {
  Address,
  Ring,
  RoofPolygon,
  Vector,
} from '@sonnensoll/core/roofs';
import {
  computeMeanPoint,
  createRoofPolygon,
  rotateClockwise,
  toCoordinates,
} from '@sonnensoll/core/roofs';

import { roundPosition } from '../geodata/cells';
import { cleanName, isPlausiblePosition } from '../geodata/fields';
import type { UtmZone } from '../geodata/utm';
import { computeConvergenceDeg, convertFromUtm } from '../geodata/utm';
import type { AddressFields } from '../places/addressRecord';
import { parseAddress } from '../places/addressRecord';

/** The unparsed content of a CityGML building. */
export interface BuildingElement {
  id: string;
  functionCode: string;
  addresses: AddressFields[];
  /** Each polygon is the coordinate text of its rings, exterior first. */
  polygons: Record<'RoofSurface' | 'WallSurface' | 'GroundSurface', string[][]>;
}

export interface BuildingModel extends Coordinates {
  id: string;
  radiusM: number;
  isResidential: boolean;
  addresses: Address[];
  /** In document order. The origin is `lat`, `lon` at ground level. */
  roofPolygons: RoofPolygon[];
}

/** In the AdV catalogue, the functions 1000 to 1999 are dwellings. */
const RESIDENTIAL_FUNCTION_PREFIX = '31001_1';

const MAX_RADIUS_M = 2000;
/** Admits a mountain hut whose ground surface is written at sea level. */
const MAX_HEIGHT_M = 3000;

const splitCoordinates = (text: string): string[] => text.match(/\S+/g) ?? [];

/** A missing or non-numeric coordinate becomes NaN. */
const parseRing = (text: string): Ring => {
  const values = splitCoordinates(text);
  const ring: Ring = [];
  for (let index = 0; index < values.length; index += 3) {
    ring.push([
      Number(values[index]),
      Number(values[index + 1]),
      Number(values[index + 2]),
    ]);
  }
  const isClosed = [0, 1, 2].every(
    axis => values[axis] === values.at(axis - 3),
  );
  return isClosed && ring.length > 1 ? ring.slice(0, -1) : ring;
};

/** Converts only the heights, as walls hold most of a file's numbers. */
const findGroundElevationM = (
  polygons: BuildingElement['polygons'],
): number => {
  const { GroundSurface, WallSurface, RoofSurface } = polygons;
  const lowestPolygons =
    [GroundSurface, WallSurface].find(list => list.length > 0) ?? RoofSurface;
  const values = splitCoordinates(
    lowestPolygons.map(ringTexts => ringTexts[0]).join(' '),
  );
  let elevationM = Infinity;
  for (let index = 0; index < values.length; index += 3) {
    elevationM = Math.min(elevationM, Number(values[index + 2]));
  }
  return elevationM;
};

/** Bavaria appends the house number to the street's name. */
const separateHouseNumber = (fields: AddressFields): AddressFields => {
  const { postcode, town } = fields;
  const match = fields.houseNumber
    ? null
    : /^(.+) (\d+ ?[a-z]?)$/i.exec(cleanName(fields.street));
  return match
    ? { street: match[1], houseNumber: match[2], postcode, town }
    : fields;
};

/** Uses the largest polygon, as an L-shaped building's mean lies outside it. */
const findAddressPosition = (
  origin: Coordinates,
  polygons: RoofPolygon[],
): Coordinates => {
  const { rings } = polygons.reduce((largest, polygon) =>
    polygon.areaM2 > largest.areaM2 ? polygon : largest,
  );
  const [eastM, northM] = computeMeanPoint(rings[0] ?? []);
  return toCoordinates(origin, [eastM, northM]);
};

/** Returns `null` for a building without an id, a roof or valid coordinates. */
export const parseBuilding = (
  element: BuildingElement,
  zone: UtmZone,
): BuildingModel | null => {
  const id = cleanName(element.id);
  const utmPolygons = element.polygons.RoofSurface.map(ringTexts =>
    ringTexts.map(parseRing),
  );
  const roofPoints = utmPolygons.flat(2);
  const [eastingM, northingM, roofElevationM] = computeMeanPoint(roofPoints);
  const groundElevationM = findGroundElevationM(element.polygons);
  if (
    id === '' ||
    ![eastingM, northingM, roofElevationM, groundElevationM].every(
      Number.isFinite,
    )
  ) {
    return null;
  }
  const origin = roundPosition(convertFromUtm(zone, [eastingM, northingM]));
  const radiusM = roofPoints
    .map(point => Math.hypot(point[0] - eastingM, point[1] - northingM))
    .reduce((first, second) => Math.max(first, second));
  const isTooHigh = roofPoints.some(
    point => Math.abs(point[2] - groundElevationM) > MAX_HEIGHT_M,
  );
  if (!isPlausiblePosition(origin) || radiusM > MAX_RADIUS_M || isTooHigh) {
    return null;
  }

  const convergenceDeg = computeConvergenceDeg(zone, origin);
  const toLocalPoint = (point: Vector): Vector => [
    ...rotateClockwise(
      [point[0] - eastingM, point[1] - northingM],
      convergenceDeg,
    ),
    point[2] - groundElevationM,
  ];
  const roofPolygons = utmPolygons.map(rings =>
    createRoofPolygon(rings.map(ring => ring.map(toLocalPoint))),
  );
  const addressPosition = findAddressPosition(origin, roofPolygons);
  return {
    id,
    ...origin,
    radiusM: Math.ceil(radiusM),
    isResidential: element.functionCode.startsWith(RESIDENTIAL_FUNCTION_PREFIX),
    addresses: element.addresses.flatMap(
      fields =>
        parseAddress(separateHouseNumber(fields), addressPosition) ?? [],
    ),
    roofPolygons,
  };
};
