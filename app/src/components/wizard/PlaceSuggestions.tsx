import type { FC } from 'react';
import { useEffect, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@sonnensoll/core/location';
import type { Place } from '@sonnensoll/core/places';
import { matchPlaces } from '@sonnensoll/core/places';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { RadioList } from '@/components/forms/RadioList';
import { LoadingState } from '@/components/layout/LoadingState';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { usePlaceIndex } from '@/hooks/usePlaceIndex';

import type { SystemFormValues } from './systemForm';

const MIN_SEARCH_LENGTH = 3;

const toLocation = ({
  lat,
  lon,
}: Coordinates): SystemFormValues['location'] => ({
  lat,
  lon,
  origin: 'address',
});

/** Returns the place that needs no choice: the only match, or the typed postcode's. */
const findCertainPlace = (
  [best, ...others]: Place[],
  address: string,
): Place | undefined =>
  others.length === 0 || (best?.postcode && address.includes(best.postcode))
    ? best
    : undefined;

export const PlaceSuggestions: FC = () => {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SystemFormValues>();
  const [address, location] = useWatch({
    control,
    name: ['address', 'location'],
  });
  const { value: placeIndex, isLoading, reload } = usePlaceIndex();
  const places = useMemo(
    () => (placeIndex ? matchPlaces(placeIndex, address) : []),
    [placeIndex, address],
  );

  useEffect(() => {
    const certainPlace = findCertainPlace(places, address);
    if (certainPlace && !location) {
      setValue('location', toLocation(certainPlace), { shouldValidate: true });
    }
  }, [places, address, location, setValue]);

  if (!placeIndex && !isLoading) {
    return (
      <NoticeCard
        tone="warning"
        icon="cloud-off"
        title={t('wizard.address.placesError.title')}
        message={t('wizard.address.placesError.message')}
        actionIcon="refresh"
        onPress={reload}
      />
    );
  }
  if (address.trim().length < MIN_SEARCH_LENGTH) {
    return null;
  }
  if (isLoading) {
    return <LoadingState message={t('wizard.address.loadingPlaces')} />;
  }
  if (places.length === 0) {
    return <FieldMessage hint={t('wizard.address.noMatch')} />;
  }

  const selectPlace = (indexText: string): void => {
    const place = places[Number(indexText)];
    setValue('location', place ? toLocation(place) : null, {
      shouldValidate: true,
    });
  };

  return (
    <RadioList
      label={t('wizard.address.suggestions')}
      options={places.map(({ postcode, town, state }, index) => ({
        value: String(index),
        label: postcode ? `${postcode} ${town}` : town,
        description: state,
      }))}
      value={String(
        places.findIndex(
          ({ lat, lon }) => lat === location?.lat && lon === location.lon,
        ),
      )}
      onChange={selectPlace}
    />
  );
};
