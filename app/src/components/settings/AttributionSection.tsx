import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';
import type { Attribution } from '@sonnensoll/core/places';

import type { IconName } from '@/components/icons/iconPaths';
import { LoadingState } from '@/components/layout/LoadingState';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { LookupError } from '@/components/wizard/LookupError';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';

const KIND_ICONS: Record<Attribution['kind'], IconName> = {
  postcodes: 'globe',
  addresses: 'map-marker',
  lod2: 'home',
  register: 'database',
};

/** Credits the official data that the server has imported. */
export const AttributionSection: FC = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { geodata } = useRuntime().services.backend;
  const { value, isLoading, reload } = useAsyncValue(geodata.getAttributions);
  if (value?.attributions.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('wizard.attributions.title')}>
      {isLoading && <LoadingState message={t('wizard.attributions.loading')} />}
      {!isLoading && !value && (
        <LookupError lookup="attributions" onRetry={reload} />
      )}
      {value?.attributions.map(({ kind, provider, license, importedAt }) => (
        <ListRow
          key={`${kind}/${provider}`}
          icon={KIND_ICONS[kind]}
          title={t(`wizard.attributions.kinds.${kind}`)}
          description={t('wizard.attributions.credit', {
            credit: license ? `${provider}, ${license}` : provider,
            date: formatDate(
              getLocalDate(Date.parse(importedAt), GERMAN_TIME_ZONE),
            ),
          })}
        />
      ))}
    </ListSection>
  );
};
