import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useInverterState } from '@/hooks/useInverterState';
import { useLastReadText } from '@/hooks/useLastReadText';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { InverterSystem } from '@/selectors/inverterState';
import { listUnassignedInputs } from '@/selectors/inverterState';
import { isInverterProblem } from '@/types/inverterState';

import { BackfillNotice } from './BackfillNotice';
import { SwitchToManualButton } from './SwitchToManualButton';

export interface InverterNoticesProps {
  system: InverterSystem;
  showsName: boolean;
}

export const InverterNotices: FC<InverterNoticesProps> = ({
  system,
  showsName,
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: systemId } = system;
  const { status, snapshot, inputs } = useInverterState(systemId);
  const lastReadText = useLastReadText(snapshot?.timestampMs);
  const namePrefix = showsName ? `${system.name}: ` : '';

  if (isInverterProblem(status)) {
    return (
      <Column $gap={0}>
        <NoticeCard
          tone="warning"
          icon="alert-triangle"
          title={namePrefix + t(`inverter.problems.${status}.title`)}
          message={lastReadText}
          onPress={() => navigation.navigate('Inverter', { systemId })}
        />
        <SwitchToManualButton system={system} />
      </Column>
    );
  }
  return (
    <>
      <BackfillNotice systemId={systemId} />
      {listUnassignedInputs(system.inverter, inputs).length > 0 && (
        <NoticeCard
          tone="accent"
          icon="solar-panel"
          title={namePrefix + t('inverter.inputs.unassignedTitle')}
          message={t('inverter.inputs.unassignedMessage')}
          onPress={() =>
            navigation.navigate('SystemWizard', { systemId, step: 'source' })
          }
        />
      )}
    </>
  );
};
