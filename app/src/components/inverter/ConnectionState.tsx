import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icons/iconPaths';
import { CenteredState } from '@/components/layout/CenteredState';
import type { AppButtonProps } from '@/components/styled/AppButton';
import { AppButton } from '@/components/styled/AppButton';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useInverterState } from '@/hooks/useInverterState';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { syncInverter } from '@/tasks/inverter/syncInverters';
import { updateClock } from '@/tasks/updateClock';
import type { ConnectionStatus } from '@/types/inverterState';
import { isInverterProblem } from '@/types/inverterState';

const STATUS_ICONS: Partial<Record<ConnectionStatus, IconName>> = {
  pending: 'inverter',
  asleep: 'moon',
  away: 'home',
  passwordRequired: 'key',
  wrongPassword: 'key',
  localNetworkDenied: 'lock',
};

export interface ConnectionStateProps {
  systemId: string;
}

/** The outcome of the latest attempt, with the one action that helps. */
export const ConnectionState: FC<ConnectionStateProps> = ({ systemId }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { store, services } = useRuntime();
  const { status } = useInverterState(systemId);
  const [isReading, setIsReading] = useState(false);

  const readNow = async (): Promise<void> => {
    setIsReading(true);
    await store.dispatch(syncInverter(systemId, { isOwnerRequest: true }));
    store.dispatch(updateClock());
    setIsReading(false);
  };

  const getAction = (): AppButtonProps => {
    if (status === 'passwordRequired' || status === 'wrongPassword') {
      return {
        label: t('inverter.password.enter'),
        onPress: () =>
          navigation.navigate('SystemWizard', { systemId, step: 'source' }),
      };
    }
    if (status === 'localNetworkDenied') {
      return {
        label: t('inverter.openSettings'),
        onPress: services.homeNetwork.openAccessSettings,
      };
    }
    return {
      label: t('inverter.readNow'),
      icon: 'refresh',
      isLoading: isReading,
      onPress: readNow,
    };
  };

  if (status === 'connected') {
    return (
      <>
        <NoticeCard
          tone="success"
          icon="check-circle"
          title={t('inverter.statuses.connected.title')}
          message={t('inverter.statuses.connected.message')}
        />
        <AppButton mode="tonal" {...getAction()} />
      </>
    );
  }
  const [title, message] = isInverterProblem(status)
    ? [
        t(`inverter.problems.${status}.title`),
        t(`inverter.problems.${status}.remedy`),
      ]
    : [
        t(`inverter.statuses.${status}.title`),
        t(`inverter.statuses.${status}.message`),
      ];
  return (
    <CenteredState
      icon={STATUS_ICONS[status] ?? 'alert-triangle'}
      title={title}
      message={message}
      action={getAction()}
    />
  );
};
