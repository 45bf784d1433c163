import { startTransition, useEffect, useState } from 'react';

import { useStackNavigation } from './useStackNavigation';

/** False on a preloaded screen until the owner first opens it. */
export const useWasFocused = (): boolean => {
  const navigation = useStackNavigation();
  const [wasFocused, setWasFocused] = useState(navigation.isFocused);
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        startTransition(() => setWasFocused(true)),
      ),
    [navigation],
  );
  return wasFocused;
};
