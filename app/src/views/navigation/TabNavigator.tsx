import type { FC } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HistoryPrefetch } from '@/components/history/HistoryPrefetch';
import { useIsWide } from '@/hooks/useIsWide';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import type { TabParams } from '@/types/navigation';

import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import { FlowTab } from './tabs/FlowTab';
import { HistoryTab } from './tabs/HistoryTab';
import { OverviewTab } from './tabs/OverviewTab';
import { SettingsTab } from './tabs/SettingsTab';
import { SystemsTab } from './tabs/SystemsTab';

const Tab = createBottomTabNavigator<TabParams>();

export const TabNavigator: FC = () => {
  const isWide = useIsWide();
  useNotificationTaps();
  return (
    <>
      <HistoryPrefetch />
      <Tab.Navigator
        tabBar={barProps => <TabBar {...barProps} isRail={isWide} />}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}
      >
        <Tab.Screen name="Overview" component={OverviewTab} />
        <Tab.Screen name="History" component={HistoryTab} />
        <Tab.Screen name="Flow" component={FlowTab} />
        <Tab.Screen name="Systems" component={SystemsTab} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
    </>
  );
};
