import type { FC } from 'react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { LoadingState } from '@/components/layout/LoadingState';
import { NoticeCard } from '@/components/styled/NoticeCard';

import type { HouseViewProps } from './HouseView';

const HouseView = lazy(async () => ({
  default: (await import('./HouseView')).HouseView,
}));

/** Loads three on first use, and shows a notice on a device without WebGL 2. */
export const LazyHouseView: FC<HouseViewProps> = props => {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallback={
        <NoticeCard
          tone="info"
          icon="info"
          title={t('house.unavailable.title')}
          message={t('house.unavailable.message')}
        />
      }
    >
      <Suspense fallback={<LoadingState message={t('house.loading')} />}>
        <HouseView {...props} />
      </Suspense>
    </ErrorBoundary>
  );
};
