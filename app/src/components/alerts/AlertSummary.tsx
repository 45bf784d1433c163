import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { FigureCard } from '@/components/styled/FigureCard';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, FigureGrid, Fill, Row } from '@/components/styled/primitives';
import { useAlertTexts } from '@/hooks/useAlertTexts';
import { useAppTheme } from '@/hooks/useAppTheme';
import { TONE_COLORS } from '@/theme/tones';

import { getAlertStyle } from './alertStyles';

export interface AlertSummaryProps {
  alert: Alert;
  system: PvSystem;
}

export const AlertSummary: FC<AlertSummaryProps> = ({ alert, system }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { title, period, finding, loss } = useAlertTexts(alert, system);
  const { tone, icon } = getAlertStyle(alert);
  const { container, onContainer } = TONE_COLORS[tone];
  const isWithdrawn = alert.status === 'withdrawn';
  return (
    <>
      <Card $color={container} $gap={1}>
        <Row>
          <Icon name={icon} color={colors[onContainer]} />
          <Fill {...LIVE_REGION_PROPS}>
            <AppText variant="labelLarge" color={onContainer}>
              {t(`alerts.statuses.${alert.status}`)}
            </AppText>
          </Fill>
        </Row>
        <AppText role="heading" variant="headlineSmall" color={onContainer}>
          {title}
        </AppText>
        <AppText variant="labelLarge" color={onContainer}>
          {period}
        </AppText>
        <AppText variant="bodyLarge" color={onContainer}>
          {isWithdrawn ? t('alerts.details.withdrawn') : finding}
        </AppText>
      </Card>
      {loss && !isWithdrawn && (
        <FigureGrid>
          <FigureCard
            icon="bolt"
            title={t('alerts.details.missingEnergy')}
            value={loss.energy}
            caption={t(
              alert.status === 'open'
                ? 'alerts.details.soFar'
                : 'alerts.details.total',
            )}
          />
          <FigureCard
            icon="euro"
            title={t('alerts.details.missingAmount')}
            value={loss.amount}
            caption={t('alerts.details.atPrice')}
          />
        </FigureGrid>
      )}
    </>
  );
};
