import type { FC } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFocused } from '@react-navigation/native';

import { BackfillNotice } from '@/components/inverter/BackfillNotice';
import { ConnectionState } from '@/components/inverter/ConnectionState';
import { InverterFacts } from '@/components/inverter/InverterFacts';
import { InverterFigures } from '@/components/inverter/InverterFigures';
import { SwitchToManualButton } from '@/components/inverter/SwitchToManualButton';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { useSystem } from '@/hooks/useSystem';
import { isInverterSystem } from '@/selectors/inverterState';
import type { ScreenProps } from '@/types/navigation';

export const InverterScreen: FC<ScreenProps<'Inverter'>> = ({
  navigation,
  route: {
    params: { systemId },
  },
}) => {
  const { t } = useTranslation();
  const system = useSystem(systemId);
  const hasInverter = isInverterSystem(system);
  const isFocused = useIsFocused();

  // After a switch to manual entry there is nothing left to show.
  useEffect(() => {
    if (isFocused && !hasInverter) {
      navigation.goBack();
    }
  }, [isFocused, hasInverter, navigation]);

  if (!hasInverter) {
    return null;
  }
  return (
    <Screen title={t('inverter.title')} subtitle={system.name}>
      <Columns
        start={
          <>
            <ConnectionState systemId={systemId} />
            <InverterFigures systems={[system]} />
            <BackfillNotice systemId={systemId} />
          </>
        }
        end={
          <>
            <InverterFacts system={system} />
            <SwitchToManualButton system={system} />
          </>
        }
      />
    </Screen>
  );
};
