import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';

const STEPS = [
  ['download', 'download'],
  ['pick', 'document'],
  ['review', 'shield'],
] as const;

export const ImportInstructions: FC = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card $color="primaryContainer" $gap={2}>
      <AppText role="heading" variant="titleLarge" color="onPrimaryContainer">
        {t('imports.instructions.title')}
      </AppText>
      {STEPS.map(([step, icon]) => (
        <Row key={step} $gap={1.5}>
          <Icon name={icon} color={colors.onPrimaryContainer} />
          <Fill>
            <AppText color="onPrimaryContainer">
              {t(`imports.instructions.${step}`)}
            </AppText>
          </Fill>
        </Row>
      ))}
    </Card>
  );
};
