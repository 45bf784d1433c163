import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { StringOverview } from '@/components/strings/StringOverview';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const StringsScreen: FC<ScreenProps<'Strings'>> = ({ route }) => {
  const { t } = useTranslation();
  const system = useSystem(route.params.systemId);
  const isUnlocked = useIsUnlocked('strings');
  if (!system) {
    return null;
  }
  return (
    <Screen title={t('strings.title')} subtitle={system.name}>
      {isUnlocked ? (
        <StringOverview system={system} />
      ) : (
        <PaywallCard feature="strings" />
      )}
    </Screen>
  );
};
