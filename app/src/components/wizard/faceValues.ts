import { shallowEqual } from 'react-redux';

import type { Building, DetectedFace, SitePlan } from '@sonnensoll/core/roofs';
import {
  findBuildingAt,
  listBuildingsWithFaces,
  preselectFaces,
  shareKwpByArea,
} from '@sonnensoll/core/roofs';

import type { Formatter } from '@/utils/getFormatter';

import type { FaceFormValues, SystemFormValues } from './systemForm';
import { kwpSchema } from './systemForm';

type RoofValues = Pick<
  SystemFormValues,
  'kwp' | 'location' | 'sitePlan' | 'faces' | 'suggestedFaces'
>;

export const createFaceValues = (
  id: string,
  azimuthDeg = '180',
  tiltDeg = '30',
): FaceFormValues => ({
  id,
  azimuthDeg,
  tiltDeg,
  kwpShare: '',
  startDate: '',
  detected: false,
});

/** Returns the site plan unless it belongs to an earlier address. */
export const getCurrentSitePlan = ({
  location,
  sitePlan,
}: Pick<RoofValues, 'location' | 'sitePlan'>): SitePlan | null =>
  sitePlan?.center.lat === location?.lat &&
  sitePlan?.center.lon === location?.lon
    ? sitePlan
    : null;

export const findDetectedFace = (
  plan: SitePlan | null,
  faceId: string,
): DetectedFace | undefined =>
  plan?.buildings.flatMap(({ faces }) => faces).find(({ id }) => id === faceId);

const areFacesEqual = (
  first: FaceFormValues[],
  second: FaceFormValues[] | null,
): boolean =>
  first.length === second?.length &&
  first.every((face, index) => shallowEqual(face, second[index]));

/** Whether the owner has edited or saved the faces. Detection must keep those. */
export const hasOwnFaces = ({ faces, suggestedFaces }: RoofValues): boolean =>
  faces.length > 0 && !areFacesEqual(faces, suggestedFaces);

/** Shares the power by area if all faces are on the plan, and otherwise evenly. */
export const distributeShares = (
  faces: FaceFormValues[],
  values: RoofValues,
  { formatInput }: Formatter,
): FaceFormValues[] => {
  const plan = getCurrentSitePlan(values);
  const areasM2 = faces.map(({ id }) => findDetectedFace(plan, id)?.areaM2);
  const weights = areasM2.includes(undefined) ? [] : areasM2;
  return shareKwpByArea(
    faces.map((face, index) => ({ face, areaM2: weights[index] ?? 1 })),
    kwpSchema.safeParse(values.kwp).data ?? 0,
  ).map(({ face, kwpShare }) => ({ ...face, kwpShare: formatInput(kwpShare) }));
};

/** Adapts the shares after a face was added or removed, unless the owner typed them. */
export const adaptShares = (
  changedFaces: FaceFormValues[],
  values: RoofValues,
  formatter: Formatter,
): FaceFormValues[] => {
  if (changedFaces.length === 1) {
    // A lone face hides these fields, so they must hold nothing invalid.
    return changedFaces.map(face => ({ ...face, kwpShare: '', startDate: '' }));
  }
  const { faces } = values;
  const hasTypedShares =
    faces.length > 1 &&
    !areFacesEqual(faces, distributeShares(faces, values, formatter));
  return hasTypedShares
    ? changedFaces
    : distributeShares(changedFaces, values, formatter);
};

export const toFaceValues = (
  { id, azimuthDeg, tiltDeg }: DetectedFace,
  { formatInput }: Formatter,
): FaceFormValues => ({
  ...createFaceValues(id, formatInput(azimuthDeg), formatInput(tiltDeg)),
  detected: true,
});

export const suggestBuildingFaces = (
  building: Building,
  values: RoofValues,
  formatter: Formatter,
): FaceFormValues[] => {
  const faces = preselectFaces(
    building.faces,
    kwpSchema.safeParse(values.kwp).data ?? 0,
  );
  return distributeShares(
    faces.map(face => toFaceValues(face, formatter)),
    values,
    formatter,
  );
};

/**
 * Returns the building of the selected faces, or else the one at the location
 * unless that may be a neighbour's.
 */
export const findOwnBuilding = (values: RoofValues): Building | null => {
  const plan = getCurrentSitePlan(values);
  if (!plan) {
    return null;
  }
  const [selected] = listBuildingsWithFaces(plan.buildings, values.faces);
  return (
    selected ??
    (values.location?.precision === 'house' ? findBuildingAt(plan) : null)
  );
};
