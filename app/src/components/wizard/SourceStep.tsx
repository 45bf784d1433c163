import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadioList } from '@/components/forms/RadioList';

import type { SystemFormValues } from './systemForm';

export const SourceStep: FC = () => {
  const { t } = useTranslation();
  const { field: source } = useController<SystemFormValues, 'source'>({
    name: 'source',
  });
  return (
    <RadioList
      label={t('systems.details.source')}
      options={[
        {
          value: 'manual',
          label: t('systems.sources.manual'),
          description: t('wizard.source.manualHint'),
        },
      ]}
      value={source.value}
      onChange={source.onChange}
    />
  );
};
