import type { TFunction } from 'i18next';

import type { Coordinates } from '@sonnensoll/core/location';
import { computeDistanceKm } from '@sonnensoll/core/location';
import type { AddressSuggestion } from '@sonnensoll/core/places';
import { getAddressLines } from '@sonnensoll/core/places';
import { toOrientation, toPlanPoint } from '@sonnensoll/core/roofs';

import type { RadioListProps } from '@/components/forms/RadioList';
import { getCompassPoint } from '@/utils/compass';
import type { Formatter } from '@/utils/getFormatter';

/** A town's districts may each have a street of one name, so those get a position. */
export const listSuggestionOptions = (
  suggestions: readonly AddressSuggestion[],
  t: TFunction,
  { formatQuantity }: Formatter,
): RadioListProps<string>['options'] => {
  const hasDuplicateText = (suggestion: AddressSuggestion): boolean =>
    suggestions.some(
      other =>
        other !== suggestion &&
        getAddressLines(other).join() === getAddressLines(suggestion).join(),
    );

  const describeOffset = (center: Coordinates, cell: Coordinates): string => {
    const { azimuthDeg } = toOrientation([...toPlanPoint(center, cell), 0]);
    return t('wizard.address.offset', {
      direction: t(`common.compass.${getCompassPoint(azimuthDeg)}`),
      distance: formatQuantity(
        Math.max(1, computeDistanceKm(center, cell)),
        'km',
      ),
    });
  };

  return suggestions.map(suggestion => {
    const { id, place, street } = suggestion;
    const [streetLine, townLine] = getAddressLines(suggestion);
    if (!street) {
      return { value: id, label: townLine, description: place.state };
    }
    const description = hasDuplicateText(suggestion)
      ? `${townLine} · ${describeOffset(place, street.cells[0] ?? place)}`
      : townLine;
    return { value: id, label: streetLine, description };
  });
};
