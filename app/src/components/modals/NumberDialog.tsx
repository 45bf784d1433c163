import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { NumberField } from '@/components/forms/NumberField';
import { useFormatter } from '@/hooks/useFormatter';
import type { DecimalRules } from '@/utils/fieldSchemas';
import { createDecimalSchema } from '@/utils/fieldSchemas';

import type { BaseDialogProps } from './BaseDialog';
import { BaseDialog } from './BaseDialog';

export interface NumberDialogProps extends Omit<BaseDialogProps, 'confirm'> {
  value: number | undefined;
  rules: DecimalRules;
  /** Called after `onDismiss`. */
  onSave: (value: number) => unknown;
}

export const NumberDialog: FC<NumberDialogProps> = ({
  value,
  rules,
  onSave,
  children,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const form = useForm({
    resolver: zodResolver(z.object({ value: createDecimalSchema(rules) })),
    defaultValues: { value: formatInput(value) },
  });
  const submitValue = form.handleSubmit(values => {
    dialogProps.onDismiss();
    onSave(values.value);
  });
  return (
    <BaseDialog
      {...dialogProps}
      confirm={{ label: t('common.save'), onPress: submitValue }}
    >
      <FormProvider {...form}>
        <NumberField
          name="value"
          label={dialogProps.title}
          unit={rules.unit}
          selectTextOnFocus
        />
      </FormProvider>
      {children}
    </BaseDialog>
  );
};
