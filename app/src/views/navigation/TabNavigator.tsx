import type { FC, PropsWithChildren, ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsWide } from '@/hooks/useIsWide';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import type { TabName, TabParams } from '@/types/navigation';

import { PreloadedTab } from './PreloadedTab';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import { FlowTab } from './tabs/FlowTab';
import { HistoryTab } from './tabs/HistoryTab';
import { OverviewTab } from './tabs/OverviewTab';
import { SettingsTab } from './tabs/SettingsTab';
import { SystemsTab } from './tabs/SystemsTab';

const Tab = createBottomTabNavigator<TabParams>();

/** One tab after the other, so that no commit delays a touch for long. */
const PRELOAD_DELAYS_MS: Record<TabName, number> = {
  Overview: 0,
  History: 200,
  Systems: 2000,
  Settings: 2500,
  Flow: 3000,
};

const renderTabLayout = ({
  route,
  children,
}: PropsWithChildren<{ route: { name: TabName } }>): ReactElement => (
  <PreloadedTab delayMs={PRELOAD_DELAYS_MS[route.name]}>
    {renderScreenLayout({ children })}
  </PreloadedTab>
);

export const TabNavigator: FC = () => {
  const isWide = useIsWide();
  useNotificationTaps();
  return (
    <Tab.Navigator
      tabBar={barProps => <TabBar {...barProps} isRail={isWide} />}
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        lazy: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
    >
      <Tab.Screen name="Overview" component={OverviewTab} />
      <Tab.Screen name="History" component={HistoryTab} />
      <Tab.Screen name="Flow" component={FlowTab} />
      <Tab.Screen name="Systems" component={SystemsTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
};
