import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/layout/LoadingState';
import { AppText } from '@/components/styled/AppText';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useRuntime } from '@/hooks/useRuntime';
import { signInWithApple } from '@/tasks/account/signIn';

export const AppleSignInOption: FC = () => {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const { appleSignIn } = services;
  if (!appleSignIn) {
    return null;
  }
  const startSignIn = (): void => {
    void runOperation(() => store.dispatch(signInWithApple(appleSignIn)));
  };
  return (
    <>
      <AppText color="onSurfaceVariant" align="center">
        {t('account.signIn.or')}
      </AppText>
      <appleSignIn.Button onPress={startSignIn} />
      {isRunning && <LoadingState message={t('account.signIn.running')} />}
      <ErrorNotice errorText={errorText} />
    </>
  );
};
