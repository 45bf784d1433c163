import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

import type { AlertTexts } from '@/utils/alertTexts';
import { getAlertTexts } from '@/utils/alertTexts';

import { useStoreSelector } from './useStoreSelector';

export const useAlertTexts = (alert: Alert, system: PvSystem): AlertTexts => {
  // Subscribes the component to language changes.
  useTranslation();
  const tariffs = useStoreSelector(state => state.preferences.tariffs);
  return getAlertTexts(alert, system, tariffs);
};
