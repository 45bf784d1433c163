import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** False while another screen covers this one, or the app is in the background. */
export const useIsOnScreen = (): boolean => {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  return isFocused && appState !== 'background';
};
