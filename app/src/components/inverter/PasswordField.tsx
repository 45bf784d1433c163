import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import type { SourceFormValues } from '@/components/wizard/sourceForm';

export const PasswordField: FC = () => {
  const { t } = useTranslation();
  const hasStoredPassword = useWatch<
    SourceFormValues,
    'inverter.hasStoredPassword'
  >({ name: 'inverter.hasStoredPassword' });
  return (
    <TextField
      secureTextEntry
      name="inverter.password"
      label={t('inverter.password.label')}
      hint={t(
        hasStoredPassword
          ? 'inverter.password.storedHint'
          : 'inverter.password.hint',
      )}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
};
