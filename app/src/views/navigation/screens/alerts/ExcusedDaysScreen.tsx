import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcuseDialog } from '@/components/alerts/ExcuseDialog';
import { ExcusedRangeRow } from '@/components/alerts/ExcusedRangeRow';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/styled/AppButton';
import { Column } from '@/components/styled/primitives';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useSystem } from '@/hooks/useSystem';
import { useToday } from '@/hooks/useToday';
import { listExcusedRanges } from '@/selectors/excusedRanges';
import type { ScreenProps } from '@/types/navigation';

export const ExcusedDaysScreen: FC<ScreenProps<'ExcusedDays'>> = ({
  route: {
    params: { systemId },
  },
}) => {
  const { t } = useTranslation();
  const system = useSystem(systemId);
  const today = useToday();
  const ranges = listExcusedRanges(useSeriesReader(), systemId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!system) {
    return null;
  }
  return (
    <Screen
      isNarrow
      title={t('alerts.excuse.title')}
      subtitle={system.name}
      footer={
        <AppButton
          icon="plus"
          label={t('alerts.excuse.add')}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      {ranges.length === 0 ? (
        <CenteredState
          icon="snow"
          title={t('alerts.excuse.emptyTitle')}
          message={t('alerts.excuse.explanation')}
        />
      ) : (
        <Column $gap={0.5}>
          {ranges.map(range => (
            <ExcusedRangeRow
              key={range.from}
              systemId={systemId}
              range={range}
            />
          ))}
          <FieldMessage hint={t('alerts.excuse.explanation')} />
        </Column>
      )}
      {isDialogOpen && (
        <ExcuseDialog
          systems={[system]}
          range={{ from: today, to: today }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
};
