import { useCallback, useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import type { SitePlan } from '@sonnensoll/core/roofs';
import { createSitePlan } from '@sonnensoll/core/roofs';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatter } from '@/hooks/useFormatter';
import { useGeodataCache } from '@/hooks/useGeodataCache';
import { useRuntime } from '@/hooks/useRuntime';

import {
  createFaceValues,
  findOwnBuilding,
  getCurrentSitePlan,
  hasOwnFaces,
  suggestBuildingFaces,
} from './faceValues';
import type { SystemFormValues } from './systemForm';

interface RoofDetection {
  /** `null` if no buildings are known at the location. */
  plan: SitePlan | null;
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
  /** Stops waiting for the buildings. They still appear if they arrive later. */
  skip: () => void;
}

/** Loads the buildings at the form's location and preselects the likely faces. */
export const useRoofDetection = (): RoofDetection => {
  const formatter = useFormatter();
  const { loadArea } = useGeodataCache();
  const { createUuid } = useRuntime().services;
  const { getValues, setValue, clearErrors } =
    useFormContext<SystemFormValues>();
  const [isSkipped, setIsSkipped] = useState(false);

  const loadPlan = useCallback(async (): Promise<SitePlan | null> => {
    const location = getValues('location');
    const knownPlan = getCurrentSitePlan(getValues());
    if (knownPlan || !location || location.precision === 'area') {
      return knownPlan;
    }
    const plan = createSitePlan(await loadArea(location), location);
    return plan.buildings.some(({ faces }) => faces.length > 0) ? plan : null;
  }, [getValues, loadArea]);
  const {
    value: plan = null,
    error,
    isLoading,
    reload,
  } = useAsyncValue(loadPlan);

  const isWaiting =
    isLoading && !isSkipped && getValues('location')?.precision !== 'area';

  // Also runs before the plan has loaded, to drop an earlier address's suggestion.
  useEffect(() => {
    if (plan) {
      setValue('sitePlan', plan);
    }
    const values = getValues();
    if (hasOwnFaces(values)) {
      return;
    }
    const building = findOwnBuilding(values);
    // Without faces the step does not pass, so no unseen default is saved.
    const defaultFaces =
      isWaiting || getCurrentSitePlan(values)
        ? []
        : [createFaceValues(createUuid())];
    const faces = building
      ? suggestBuildingFaces(building, values, formatter)
      : defaultFaces;
    setValue('suggestedFaces', faces);
    setValue('faces', faces);
    clearErrors('faces');
  }, [
    plan,
    isWaiting,
    getValues,
    setValue,
    clearErrors,
    createUuid,
    formatter,
  ]);

  return {
    plan,
    isLoading: isWaiting,
    hasFailed: error !== undefined,
    retry: reload,
    skip: () => setIsSkipped(true),
  };
};
