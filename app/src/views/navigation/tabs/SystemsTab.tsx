import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_SYSTEM_COUNT } from '@sonnensoll/core/system';

import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/styled/AppButton';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { NoSystemsState } from '@/components/systems/NoSystemsState';
import { SystemCard } from '@/components/systems/SystemCard';
import { useIsWide } from '@/hooks/useIsWide';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectSystems } from '@/selectors/state';

export const SystemsTab: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isWide = useIsWide();
  const systems = useStoreSelector(selectSystems);
  const isAtLimit = systems.length >= MAX_SYSTEM_COUNT;

  if (systems.length === 0) {
    return (
      <Screen title={t('common.tabs.Systems')}>
        <NoSystemsState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.tabs.Systems')}
      footer={
        <AppButton
          icon="plus"
          label={t('systems.add')}
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('SystemWizard')}
        />
      }
    >
      <Column style={isWide && styles.grid}>
        {systems.map(system => (
          <SystemCard
            key={system.id}
            system={system}
            style={isWide && styles.cell}
          />
        ))}
      </Column>
      {isAtLimit && (
        <NoticeCard
          tone="info"
          icon="info"
          message={t('systems.limitReached', { max: MAX_SYSTEM_COUNT })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
