import type { FC, PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { AccountTriggers } from '@/components/account/AccountTriggers';
import { AlertTriggers } from '@/components/alerts/AlertTriggers';
import { RuntimeProvider } from '@/components/layout/RuntimeProvider';
import { ToastHost } from '@/components/layout/ToastHost';
import { i18n } from '@/translations/i18n';
import type { AppServices } from '@/types/services';
import { RootNavigator } from '@/views/navigation/RootNavigator';

/** Children are drawn above the screens, inside all providers. */
export interface AppProps extends PropsWithChildren {
  services: AppServices;
}

export const App: FC<AppProps> = ({ services, children }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <RuntimeProvider services={services}>
          <RootNavigator />
          <ToastHost />
          <AccountTriggers />
          <AlertTriggers />
          {children}
        </RuntimeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
