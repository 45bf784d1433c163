import { useEffect } from 'react';

import { selectSystems } from '@/selectors/state';

import { useRuntime } from './useRuntime';
import { useStackNavigation } from './useStackNavigation';

/** Opens the screen that a tapped notification is about. */
export const useNotificationTaps = (): void => {
  const { store, services } = useRuntime();
  const navigation = useStackNavigation();

  useEffect(
    () =>
      services.notifier.subscribeToTaps(target => {
        if (target.type === 'alert') {
          const { systemId, alertId } = target;
          navigation.navigate('Alert', { systemId, alertId });
          return;
        }
        const [system, ...otherSystems] = selectSystems(
          store.getState(),
        ).filter(({ source }) => source === 'manual');
        if (system && otherSystems.length === 0) {
          navigation.navigate('MeterEntry', { systemId: system.id });
        } else {
          navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true });
        }
      }),
    [store, services, navigation],
  );
};
