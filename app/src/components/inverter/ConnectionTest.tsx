import type { FC } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getProductionW } from '@/api/inverters/readings';
import { getDescriptor } from '@/api/inverters/registry';
import { AppButton } from '@/components/styled/AppButton';
import { NoticeCard } from '@/components/styled/NoticeCard';
import type { SourceFormValues } from '@/components/wizard/sourceForm';
import { useFormatter } from '@/hooks/useFormatter';

import { ProblemNotice } from './ProblemNotice';
import { useConnectionTest } from './useConnectionTest';

export const ConnectionTest: FC = () => {
  const { t } = useTranslation();
  const { formatPower } = useFormatter();
  const { control, setValue } = useFormContext<SourceFormValues>();
  const inputCount = useWatch({ control, name: 'inverter.inputs' }).length;
  const { result, isRunning, runTest } = useConnectionTest();
  const success = result && 'snapshot' in result ? result : undefined;
  const problem = result && 'problem' in result ? result.problem : undefined;
  const powerW = success ? getProductionW(success.snapshot) : null;

  // The result takes the button's place, which is sure to be on screen.
  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {success && (
        <NoticeCard
          tone="success"
          icon="check-circle"
          title={t('inverter.test.connected', {
            make: getDescriptor(success.make).displayName,
          })}
          message={
            powerW === null
              ? t('inverter.test.noPower')
              : t('inverter.test.power', { power: formatPower(powerW) })
          }
        />
      )}
      <AppButton
        mode="tonal"
        icon="wifi"
        label={t(isRunning ? 'inverter.test.running' : 'inverter.test.run')}
        isLoading={isRunning}
        onPress={runTest}
      />
      {problem && (
        <AppButton
          mode="text"
          label={t('inverter.manual.action')}
          onPress={() => setValue('source', 'manual', { shouldDirty: true })}
        />
      )}
      {success && inputCount === 0 && (
        <NoticeCard
          tone="info"
          icon="solar-panel"
          message={t('inverter.inputs.none')}
        />
      )}
    </>
  );
};
