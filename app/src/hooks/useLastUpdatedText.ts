import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import { useStoreSelector } from './useStoreSelector';

/** Says when weather last arrived; undefined if none has yet. */
export const useLastUpdatedText = (): string | undefined => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const updatedAtMs = useStoreSelector(
    state => state.expectationCache.updatedAtMs,
  );
  return updatedAtMs === null
    ? undefined
    : t('common.lastUpdated', { time: formatDateTime(updatedAtMs) });
};
