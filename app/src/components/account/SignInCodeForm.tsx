import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIGN_IN_LIFETIME_MINUTES } from '@sonnensoll/core/account';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { StepIntro } from '@/components/layout/StepIntro';
import { AppButton } from '@/components/styled/AppButton';
import { Column } from '@/components/styled/primitives';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { completeMailSignIn, requestSignInMail } from '@/tasks/account/signIn';
import { showToast } from '@/utils/toast';

import { SignInCodeInput } from './SignInCodeInput';

export interface SignInCodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export const SignInCodeForm: FC<SignInCodeFormProps> = ({
  email,
  onChangeEmail,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const resendMail = async (): Promise<void> => {
    await dispatch(requestSignInMail(email));
    showToast(t('account.code.resent'));
  };
  return (
    <>
      <StepIntro
        icon="mail"
        title={t('account.code.title')}
        message={t('account.code.message', { email })}
      />
      <View>
        <SignInCodeInput
          onSubmit={code =>
            runOperation(() => dispatch(completeMailSignIn({ code })))
          }
        />
        <FieldMessage
          error={errorText}
          hint={
            isRunning
              ? t('account.signIn.running')
              : t('account.code.hint', { minutes: SIGN_IN_LIFETIME_MINUTES })
          }
        />
      </View>
      <Column $gap={0.5}>
        <AppButton
          mode="tonal"
          label={t('account.code.resend')}
          isDisabled={isRunning}
          onPress={() => runOperation(resendMail)}
        />
        <AppButton
          mode="text"
          label={t('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </Column>
    </>
  );
};
