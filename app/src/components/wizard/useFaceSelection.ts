import { useFormContext, useWatch } from 'react-hook-form';

import type { Building, DetectedFace } from '@sonnensoll/core/roofs';
import { MAX_FACE_COUNT } from '@sonnensoll/core/system';

import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';

import {
  adaptShares,
  createFaceValues,
  distributeShares,
  hasOwnFaces,
  suggestBuildingFaces,
  toFaceValues,
} from './faceValues';
import type { FaceFormValues, SystemFormValues } from './systemForm';
import { azimuthSchema } from './systemForm';

export interface FaceSelection {
  faces: FaceFormValues[];
  canAddFace: boolean;
  addManualFace: () => void;
  removeFace: (faceId: string) => void;
  toggleFace: (face: DetectedFace) => void;
  resetShares: () => void;
  /** Preselects the faces of `building`, unless the owner has edited any. */
  suggestBuilding: (building: Building) => void;
}

export const useFaceSelection = (): FaceSelection => {
  const formatter = useFormatter();
  const { createUuid } = useRuntime().services;
  const { control, getValues, setValue, clearErrors } =
    useFormContext<SystemFormValues>();
  const faces = useWatch({ control, name: 'faces' });
  const canAddFace = faces.length < MAX_FACE_COUNT;

  const setFaces = (newFaces: FaceFormValues[]): void => {
    setValue('faces', newFaces, { shouldDirty: true });
    clearErrors('faces');
  };

  const addFace = (face: FaceFormValues): void =>
    setFaces(adaptShares([...faces, face], getValues(), formatter));

  const removeFace = (faceId: string): void =>
    setFaces(
      adaptShares(
        faces.filter(({ id }) => id !== faceId),
        getValues(),
        formatter,
      ),
    );

  return {
    faces,
    canAddFace,
    removeFace,
    addManualFace: () => {
      const lastFace = faces.at(-1);
      const lastAzimuthDeg =
        azimuthSchema.safeParse(lastFace?.azimuthDeg).data ?? 0;
      // A second face is most often the other side of the same roof.
      const azimuthText = formatter.formatInput((lastAzimuthDeg + 180) % 360);
      addFace(createFaceValues(createUuid(), azimuthText, lastFace?.tiltDeg));
    },
    toggleFace: face => {
      if (faces.some(({ id }) => id === face.id)) {
        removeFace(face.id);
      } else if (canAddFace) {
        addFace(toFaceValues(face, formatter));
      }
    },
    resetShares: () =>
      setFaces(distributeShares(faces, getValues(), formatter)),
    suggestBuilding: building => {
      if (!hasOwnFaces(getValues())) {
        const suggestedFaces = suggestBuildingFaces(
          building,
          getValues(),
          formatter,
        );
        setValue('suggestedFaces', suggestedFaces);
        setFaces(suggestedFaces);
      }
    },
  };
};
