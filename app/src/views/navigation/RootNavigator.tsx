import type { FC } from 'react';
import { useMemo } from 'react';

import type { Theme } from '@react-navigation/native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useRefreshTriggers } from '@/hooks/useRefreshTriggers';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import type { StackParams } from '@/types/navigation';

import { renderScreenLayout } from './renderScreenLayout';
import { AccountScreen } from './screens/account/AccountScreen';
import { BackupScreen } from './screens/account/BackupScreen';
import { RestoreScreen } from './screens/account/RestoreScreen';
import { SignInScreen } from './screens/account/SignInScreen';
import { AlertScreen } from './screens/alerts/AlertScreen';
import { AlertsScreen } from './screens/alerts/AlertsScreen';
import { ExcusedDaysScreen } from './screens/alerts/ExcusedDaysScreen';
import { NotificationSettingsScreen } from './screens/alerts/NotificationSettingsScreen';
import { StringsScreen } from './screens/alerts/StringsScreen';
import { MonthDetailsScreen } from './screens/history/MonthDetailsScreen';
import { TypedMonthsScreen } from './screens/imports/TypedMonthsScreen';
import { YieldImportScreen } from './screens/imports/YieldImportScreen';
import { ArticleScreen } from './screens/information/ArticleScreen';
import { DataSourcesScreen } from './screens/information/DataSourcesScreen';
import { DiagnosticsScreen } from './screens/information/DiagnosticsScreen';
import { SoftwareLicensesScreen } from './screens/information/SoftwareLicensesScreen';
import { InverterScreen } from './screens/inverter/InverterScreen';
import { MeterEntryScreen } from './screens/meter/MeterEntryScreen';
import { MeterReadingsScreen } from './screens/meter/MeterReadingsScreen';
import { SystemWizardScreen } from './screens/setup/SystemWizardScreen';
import { WelcomeScreen } from './screens/setup/WelcomeScreen';
import { PaywallScreen } from './screens/subscription/PaywallScreen';
import { HouseAndSunScreen } from './screens/systems/HouseAndSunScreen';
import { SystemDetailsScreen } from './screens/systems/SystemDetailsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export const RootNavigator: FC = () => {
  const { dark, colors } = useAppTheme();
  const hasSystems = useStoreSelector(state => state.systems.list.length > 0);
  useRefreshTriggers();

  const containerTheme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      theme={containerTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={hasSystems ? 'Tabs' : 'Welcome'}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SystemWizard" component={SystemWizardScreen} />
        <Stack.Screen name="SystemDetails" component={SystemDetailsScreen} />
        <Stack.Screen
          name="HouseAndSun"
          component={HouseAndSunScreen}
          // A horizontal drag turns the house. Swiping back works from the edge.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Inverter" component={InverterScreen} />
        <Stack.Screen name="MeterEntry" component={MeterEntryScreen} />
        <Stack.Screen name="MeterReadings" component={MeterReadingsScreen} />
        <Stack.Screen name="YieldImport" component={YieldImportScreen} />
        <Stack.Screen name="TypedMonths" component={TypedMonthsScreen} />
        <Stack.Screen name="MonthDetails" component={MonthDetailsScreen} />
        <Stack.Screen name="Alert" component={AlertScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="ExcusedDays" component={ExcusedDaysScreen} />
        <Stack.Screen name="Strings" component={StringsScreen} />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen
          name="SoftwareLicenses"
          component={SoftwareLicensesScreen}
        />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
