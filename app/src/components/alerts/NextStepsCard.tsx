import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlertType } from '@sonnensoll/core/alerts';

import { AppText } from '@/components/styled/AppText';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Fill, Row } from '@/components/styled/primitives';
import { TitledCard } from '@/components/styled/TitledCard';

export interface NextStepsCardProps {
  type: AlertType;
}

/** None of these has the owner touch the installation. */
const STEPS_BY_TYPE = {
  underperform: ['display', 'modules', 'breaker', 'installer'],
  stringFail: ['display', 'modules', 'installer'],
  stringLow: ['modules', 'moduleCount', 'installer'],
  bypass: ['modules', 'moduleCount', 'installer'],
  batteryToGrid: ['tariff', 'calibration', 'installer'],
  noContact: ['display', 'breaker', 'router', 'installer'],
} as const satisfies Record<AlertType, readonly string[]>;

export const NextStepsCard: FC<NextStepsCardProps> = ({ type }) => {
  const { t } = useTranslation();
  return (
    <>
      <TitledCard title={t('alerts.steps.title')}>
        {STEPS_BY_TYPE[type].map((step, index) => (
          <Row key={step} $gap={1.5} accessible style={styles.step}>
            <AppText variant="titleSmall" color="primary" style={styles.number}>
              {index + 1}
            </AppText>
            <Fill>
              <AppText>{t(`alerts.steps.${step}`)}</AppText>
            </Fill>
          </Row>
        ))}
      </TitledCard>
      <NoticeCard
        tone="info"
        icon="shield"
        message={t('alerts.steps.safety')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { fontVariant: ['tabular-nums'] },
});
