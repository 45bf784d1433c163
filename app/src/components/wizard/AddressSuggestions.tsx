import type { FC } from 'react';
import { useCallback, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlaceIndex } from '@sonnensoll/core/places';
import { findUnambiguousSuggestion } from '@sonnensoll/core/places';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { RadioList } from '@/components/forms/RadioList';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatter } from '@/hooks/useFormatter';
import { useGeodataCache } from '@/hooks/useGeodataCache';

import { AddressResult } from './AddressResult';
import { LookupError } from './LookupError';
import { resolveSuggestion } from './resolveSuggestion';
import { listSuggestionOptions } from './suggestionOptions';
import type { SystemFormValues } from './systemForm';
import { useAddressSearch } from './useAddressSearch';

export interface AddressSuggestionsProps {
  placeIndex: PlaceIndex;
}

/** Lists what the typed address may mean, and sets the form's location. */
export const AddressSuggestions: FC<AddressSuggestionsProps> = ({
  placeIndex,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { loadArea } = useGeodataCache();
  const { control, setValue } = useFormContext<SystemFormValues>();
  const [address, location] = useWatch({
    control,
    name: ['address', 'location'],
  });
  const search = useAddressSearch(placeIndex, address);
  const { suggestions, isSearching } = search;
  // The owner's choice applies only to the text for which it was made.
  const [choice, setChoice] = useState({ address, id: location?.suggestionId });
  const selected =
    suggestions.find(
      ({ id }) => id === choice.id && address === choice.address,
    ) ??
    (isSearching ? undefined : findUnambiguousSuggestion(suggestions, address));

  const {
    value: resolved,
    isLoading,
    reload,
  } = useAsyncValue(
    useCallback(
      async () => selected && (await resolveSuggestion(selected, loadArea)),
      [selected, loadArea],
    ),
  );
  useEffect(() => {
    if (resolved) {
      setValue('location', resolved.location, { shouldValidate: true });
    }
  }, [resolved, setValue]);

  const selectSuggestion = (id: string): void => {
    if (id !== selected?.id) {
      setValue('location', null);
      setChoice({ address, id });
    }
  };

  if (suggestions.length === 0) {
    return <FieldMessage hint={t('wizard.address.noMatch')} />;
  }
  // Once a street is selected, the best place is the only alternative worth a row.
  const bestPlace = suggestions.find(({ street }) => !street);
  const visibleSuggestions = selected?.street
    ? suggestions.filter(
        suggestion => suggestion.street !== null || suggestion === bestPlace,
      )
    : suggestions;
  const hasFailed = search.hasFailed || resolved?.hasFailed;
  return (
    <>
      <RadioList
        label={t('wizard.address.suggestions')}
        options={listSuggestionOptions(visibleSuggestions, t, formatter)}
        value={selected?.id}
        onChange={selectSuggestion}
      />
      {(isSearching || isLoading) && (
        <FieldMessage hint={t('wizard.address.searching')} />
      )}
      {hasFailed && (
        <LookupError
          lookup="streets"
          onRetry={search.hasFailed ? search.retry : reload}
        />
      )}
      {!hasFailed && selected && resolved && (
        <AddressResult
          precision={resolved.location.precision}
          hasStreet={selected.street !== null}
        />
      )}
    </>
  );
};
