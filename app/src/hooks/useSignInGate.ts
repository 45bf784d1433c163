import { selectIsSignedIn } from '@/selectors/account';
import type { StackParams } from '@/types/navigation';

import { useRuntime } from './useRuntime';
import { useStackNavigation } from './useStackNavigation';

type RequireSignIn = (
  reason: StackParams['SignIn']['reason'],
) => Promise<boolean>;

/**
 * Returns a function that opens the sign-in screen if needed. It resolves to
 * whether the owner is signed in, once the calling screen has the focus again.
 */
export const useSignInGate = (): RequireSignIn => {
  const { store } = useRuntime();
  const navigation = useStackNavigation();
  return async reason => {
    if (!selectIsSignedIn(store.getState())) {
      await new Promise<void>(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('SignIn', { reason });
      });
    }
    return selectIsSignedIn(store.getState());
  };
};
