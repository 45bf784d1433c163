import type { FC } from 'react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFocusEffect } from '@react-navigation/native';

import { AppleSignInOption } from '@/components/account/AppleSignInOption';
import { EmailForm } from '@/components/account/EmailForm';
import { SignInCodeForm } from '@/components/account/SignInCodeForm';
import { Screen } from '@/components/layout/Screen';
import { StepIntro } from '@/components/layout/StepIntro';
import { AppButton } from '@/components/styled/AppButton';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsSignedIn, selectOpenSignIn } from '@/selectors/account';
import { pendingSignInChanged } from '@/slices/account';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

export const SignInScreen: FC<ScreenProps<'SignIn'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const openSignIn = useStoreSelector(selectOpenSignIn);
  const requestedEmail = useStoreSelector(
    state => state.account.pendingSignIn?.email,
  );
  const [previousEmail, setPreviousEmail] = useState('');

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        showToast(t('account.signIn.done'));
        navigation.goBack();
      }
    }, [isSignedIn, navigation, t]),
  );

  return (
    <Screen title={t('account.signIn.title')} isNarrow>
      {openSignIn && (
        <SignInCodeForm
          email={openSignIn.email}
          onChangeEmail={() => {
            setPreviousEmail(openSignIn.email);
            dispatch(pendingSignInChanged(null));
          }}
        />
      )}
      {!openSignIn && !isSignedIn && (
        <>
          <StepIntro
            icon="account"
            title={t('account.signIn.headline')}
            message={t(`account.signIn.reasons.${route.params.reason}`)}
          />
          <EmailForm initialEmail={requestedEmail ?? previousEmail} />
          <AppleSignInOption />
          <AppButton
            mode="text"
            label={t('articles.privacy.title')}
            onPress={() => navigation.navigate('Article', { name: 'privacy' })}
          />
        </>
      )}
    </Screen>
  );
};
