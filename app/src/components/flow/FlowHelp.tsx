import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProblemNotice } from '@/components/inverter/ProblemNotice';
import { CenteredState } from '@/components/layout/CenteredState';
import { Column } from '@/components/styled/primitives';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectInverterState } from '@/selectors/inverterState';
import { selectVisibleSystems } from '@/selectors/state';

import { RequirementRow } from './RequirementRow';

/** Explains when the flow is available, and what each selected system lacks. */
export const FlowHelp: FC = () => {
  const { t } = useTranslation();
  const systems = useStoreSelector(selectVisibleSystems);
  const isNetworkDenied = useStoreSelector(state =>
    systems.some(
      ({ id }) =>
        selectInverterState(state, id).status === 'localNetworkDenied',
    ),
  );
  return (
    <>
      {isNetworkDenied && <ProblemNotice problem="localNetworkDenied" />}
      <CenteredState
        icon="flow"
        title={t('flow.unavailable.title')}
        message={t('flow.unavailable.message')}
      >
        <Column $gap={1} style={styles.list}>
          {systems.map(system => (
            <RequirementRow key={system.id} system={system} />
          ))}
        </Column>
      </CenteredState>
    </>
  );
};

const styles = StyleSheet.create({ list: { alignSelf: 'stretch' } });
