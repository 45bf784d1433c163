import type { FC, PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { NoSystemsState } from '@/components/systems/NoSystemsState';
import { SystemSwitcher } from '@/components/systems/SystemSwitcher';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectSystems } from '@/selectors/state';
import { refreshAll } from '@/tasks/refreshAll';

import { Screen } from './Screen';
import { StatusNotices } from './StatusNotices';

export interface ResultsScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** A tab about the selected systems, with the switcher and pull-to-refresh. */
export const ResultsScreen: FC<ResultsScreenProps> = ({
  title,
  actions,
  children,
}) => {
  const { colors } = useAppTheme();
  const dispatch = useStoreDispatch();
  const systems = useStoreSelector(selectSystems);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshNow = (): void => {
    setIsRefreshing(true);
    void dispatch(refreshAll({ isForced: true })).then(() =>
      setIsRefreshing(false),
    );
  };

  return (
    <Screen
      title={title}
      subtitle={systems.length === 1 ? systems[0]?.name : undefined}
      actions={actions}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshNow}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      <SystemSwitcher />
      <StatusNotices />
      {systems.length > 0 ? children : <NoSystemsState />}
    </Screen>
  );
};
