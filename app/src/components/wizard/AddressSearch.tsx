import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/layout/LoadingState';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useGeodataCache } from '@/hooks/useGeodataCache';

import { AddressSuggestions } from './AddressSuggestions';
import { LookupError } from './LookupError';
import type { SystemFormValues } from './systemForm';

const MIN_SEARCH_LENGTH = 3;

/** Loads the list of places on mount, so that indexing it does not delay typing. */
export const AddressSearch: FC = () => {
  const { t } = useTranslation();
  const address = useWatch<SystemFormValues, 'address'>({ name: 'address' });
  const { loadPlaceIndex } = useGeodataCache();
  const {
    value: placeIndex,
    isLoading,
    reload,
  } = useAsyncValue(loadPlaceIndex);

  if (!placeIndex && !isLoading) {
    return <LookupError lookup="places" onRetry={reload} />;
  }
  if (address.trim().length < MIN_SEARCH_LENGTH) {
    return null;
  }
  return placeIndex ? (
    <AddressSuggestions placeIndex={placeIndex} />
  ) : (
    <LoadingState message={t('wizard.address.loadingPlaces')} />
  );
};
