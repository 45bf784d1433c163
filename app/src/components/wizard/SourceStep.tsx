import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadioList } from '@/components/forms/RadioList';
import { InverterSetup } from '@/components/inverter/InverterSetup';

import type { SourceFormValues } from './sourceForm';

export const SourceStep: FC = () => {
  const { t } = useTranslation();
  const { field: source } = useController<SourceFormValues, 'source'>({
    name: 'source',
  });
  return (
    <>
      <RadioList
        label={t('systems.details.source')}
        options={[
          {
            value: 'inverter',
            label: t('systems.sources.inverter'),
            description: t('inverter.sourceHint'),
          },
          {
            value: 'manual',
            label: t('systems.sources.manual'),
            description: t('wizard.source.manualHint'),
          },
        ]}
        value={source.value}
        onChange={source.onChange}
      />
      {source.value === 'inverter' && <InverterSetup />}
    </>
  );
};
