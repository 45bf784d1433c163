import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseAndSun } from '@/components/house/HouseAndSun';
import { Screen } from '@/components/layout/Screen';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const HouseAndSunScreen: FC<ScreenProps<'HouseAndSun'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const system = useSystem(route.params.systemId);
  return (
    <Screen title={t('house.title')} subtitle={system?.name}>
      {system && <HouseAndSun system={system} />}
    </Screen>
  );
};
