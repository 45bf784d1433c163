import type { FC } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { getYear } from '@sonnensoll/core/calendar';
import { parseTypedDate } from '@sonnensoll/core/input';
import type { Coordinates } from '@sonnensoll/core/location';
import type { RegisterUnit } from '@sonnensoll/core/register';
import { rankRegisterUnits } from '@sonnensoll/core/register';

import { LoadingState } from '@/components/layout/LoadingState';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useGeodataCache } from '@/hooks/useGeodataCache';

import { LookupError } from './LookupError';
import { RegisterUnitRow } from './RegisterUnitRow';
import { loadNearbyUnits } from './registerValues';
import type { SystemFormValues } from './systemForm';
import { kwpSchema } from './systemForm';

export interface RegisterUnitListProps {
  addressText: string;
  location: Coordinates;
  onSelect: (unit: RegisterUnit) => void;
}

const PAGE_SIZE = 4;
const YEAR_PATTERN = /^\d{4}$/;

export const RegisterUnitList: FC<RegisterUnitListProps> = ({
  addressText,
  location: { lat, lon },
  onSelect,
}) => {
  const { t } = useTranslation();
  const geodata = useGeodataCache();
  const { control } = useFormContext<SystemFormValues>();
  const [kwpText, startDateText] = useWatch({
    control,
    name: ['kwp', 'startDate'],
  });
  const [yearText, setYearText] = useState(() => {
    const startDate = parseTypedDate(startDateText);
    return startDate ? String(getYear(startDate)) : '';
  });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {
    value: nearby,
    isLoading,
    reload,
  } = useAsyncValue(
    useCallback(
      () => loadNearbyUnits(geodata, addressText, { lat, lon }),
      [geodata, addressText, lat, lon],
    ),
  );
  const kwp = kwpSchema.safeParse(kwpText).data;
  const startYear = YEAR_PATTERN.test(yearText) ? Number(yearText) : null;
  const units = useMemo(
    () =>
      nearby
        ? rankRegisterUnits(nearby.units, {
            kwp,
            startYear,
            postcode: nearby.postcode,
          })
        : [],
    [nearby, kwp, startYear],
  );

  if (isLoading) {
    return <LoadingState message={t('wizard.register.loading')} />;
  }
  if (!nearby) {
    return <LookupError lookup="register" onRetry={reload} />;
  }
  if (units.length === 0) {
    return (
      <NoticeCard
        tone="info"
        icon="info"
        message={t('wizard.register.empty')}
      />
    );
  }
  return (
    <>
      <Column $gap={0.5}>
        <AppText role="heading" variant="titleMedium">
          {t('wizard.register.title')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('wizard.register.intro')}</AppText>
      </Column>
      <TextInput
        mode="outlined"
        inputMode="numeric"
        maxLength={4}
        label={t('wizard.register.startYear')}
        aria-label={t('wizard.register.startYear')}
        value={yearText}
        onChangeText={setYearText}
      />
      <Column $gap={0.5} role="group" aria-label={t('wizard.register.title')}>
        {units.slice(0, visibleCount).map(unit => (
          <RegisterUnitRow
            key={unit.id}
            unit={unit}
            onPress={() => onSelect(unit)}
          />
        ))}
      </Column>
      {visibleCount < units.length && (
        <AppButton
          mode="tonal"
          label={t('wizard.register.showMore')}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </>
  );
};
