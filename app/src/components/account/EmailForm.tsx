import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { emailAddressSchema } from '@sonnensoll/core/account';

import { TextField } from '@/components/forms/TextField';
import { AppButton } from '@/components/styled/AppButton';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { requestSignInMail } from '@/tasks/account/signIn';

export interface EmailFormProps {
  initialEmail: string;
}

export const EmailForm: FC<EmailFormProps> = ({ initialEmail }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const emailFieldSchema = z
    .string()
    .refine(
      text => emailAddressSchema.safeParse(text).success,
      t('account.signIn.invalidEmail'),
    )
    .pipe(emailAddressSchema);
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailFieldSchema })),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = form.handleSubmit(({ email }) =>
    runOperation(() => dispatch(requestSignInMail(email))),
  );
  return (
    <FormProvider {...form}>
      <TextField
        name="email"
        label={t('account.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <ErrorNotice errorText={errorText} />
      <AppButton
        icon="mail"
        label={t('account.signIn.sendMail')}
        isLoading={isRunning}
        onPress={submitEmail}
      />
    </FormProvider>
  );
};
