import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/styled/NoticeCard';

export interface LookupErrorProps {
  lookup: 'places' | 'streets' | 'register' | 'roofs' | 'attributions';
  onRetry: () => void;
}

export const LookupError: FC<LookupErrorProps> = ({ lookup, onRetry }) => {
  const { t } = useTranslation();
  return (
    <NoticeCard
      tone="warning"
      icon="cloud-off"
      title={t(`wizard.lookupErrors.${lookup}.title`)}
      message={t(`wizard.lookupErrors.${lookup}.message`)}
      actionIcon="refresh"
      onPress={onRetry}
    />
  );
};
