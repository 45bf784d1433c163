import type { FC } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasPowerMismatch } from '@sonnensoll/core/register';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';

import type { SystemFormValues } from './systemForm';
import { kwpSchema } from './systemForm';

/** Shown if the owner's power differs from the register's. A press uses the other value. */
export const PowerMismatchNotice: FC = () => {
  const { t } = useTranslation();
  const { formatInput, formatKwp } = useFormatter();
  const { control, setValue } = useFormContext<SystemFormValues>();
  const [registerUnit, kwpText] = useWatch({
    control,
    name: ['registerUnit', 'kwp'],
  });
  const registerKwp = registerUnit?.kwp;
  const currentKwp = kwpSchema.safeParse(kwpText).data;
  const usesRegisterKwp = currentKwp === registerKwp;
  const typedKwp = usesRegisterKwp
    ? kwpSchema.safeParse(registerUnit?.typedTexts?.kwp).data
    : currentKwp;
  if (
    !registerKwp ||
    !typedKwp ||
    !hasPowerMismatch({ kwp: registerKwp }, typedKwp)
  ) {
    return null;
  }
  const otherKwp = usesRegisterKwp ? typedKwp : registerKwp;
  return (
    <NoticeCard
      tone="warning"
      icon="alert-triangle"
      title={t('wizard.register.mismatch.title')}
      message={t('wizard.register.mismatch.message', {
        typed: formatKwp(typedKwp),
        registered: formatKwp(registerKwp),
        other: formatKwp(otherKwp),
      })}
      onPress={() =>
        setValue('kwp', formatInput(otherKwp), { shouldDirty: true })
      }
    />
  );
};
