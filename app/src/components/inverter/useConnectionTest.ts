import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { isInverterMake } from '@/api/inverters/registry';
import type { SourceFormValues } from '@/components/wizard/sourceForm';
import { inverterAddressSchema } from '@/components/wizard/sourceForm';
import { appendProposedInputs } from '@/components/wizard/sourceFormMapping';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { mergeKnownInputs } from '@/tasks/inverter/mergeKnownInputs';
import type { ConnectionTestResult } from '@/tasks/inverter/testConnection';
import { testConnection } from '@/tasks/inverter/testConnection';
import { trySave } from '@/utils/toast';

interface ConnectionTestState {
  /** Undefined as soon as the address, the make or the password changes. */
  result: ConnectionTestResult | undefined;
  isRunning: boolean;
  runTest: () => Promise<void>;
}

const TARGET_FIELDS = [
  'inverter.make',
  'inverter.address',
  'inverter.password',
] as const;

export const useConnectionTest = (): ConnectionTestState => {
  const dispatch = useStoreDispatch();
  const { control, getValues, setValue, setError, clearErrors } =
    useFormContext<SourceFormValues>();
  const targetKey = useWatch({ control, name: TARGET_FIELDS }).join();
  const [isRunning, setIsRunning] = useState(false);
  const [lastTest, setLastTest] = useState<{
    targetKey: string;
    result: ConnectionTestResult;
  }>();

  const applyResult = (result: ConnectionTestResult): void => {
    if (result.make !== null) {
      setValue('inverter.make', result.make, { shouldDirty: true });
      clearErrors('inverter.make');
    }
    if ('snapshot' in result) {
      const { savedSystemId, inputs: rows } = getValues('inverter');
      const inputs = mergeKnownInputs([], result.snapshot.dcInputs);
      // A saved system may have strings that this one reading does not show.
      const keptRows = rows.filter(
        ({ inputId }) =>
          savedSystemId !== null || inputs.some(({ id }) => id === inputId),
      );
      setValue('inverter.inputs', appendProposedInputs(keptRows, inputs));
    }
    setLastTest({ targetKey: getValues(TARGET_FIELDS).join(), result });
  };

  const testAddress = async (address: string): Promise<void> => {
    const { make, password, hasStoredPassword, savedSystemId } =
      getValues('inverter');
    const result = await dispatch(
      testConnection({
        make: isInverterMake(make) ? make : null,
        address,
        password,
        passwordOwnerId: hasStoredPassword ? savedSystemId : null,
      }),
    );
    if (getValues(TARGET_FIELDS).join() === targetKey) {
      applyResult(result);
    }
  };

  const runTest = async (): Promise<void> => {
    const parsed = inverterAddressSchema.safeParse(
      getValues('inverter.address'),
    );
    if (!parsed.success) {
      setError(
        'inverter.address',
        { message: parsed.error.issues[0]?.message },
        { shouldFocus: true },
      );
      return;
    }
    Keyboard.dismiss();
    setLastTest(undefined);
    setIsRunning(true);
    // The test itself never rejects, but the keystore may refuse a write.
    await trySave(() => testAddress(parsed.data));
    setIsRunning(false);
  };

  return {
    result: lastTest?.targetKey === targetKey ? lastTest.result : undefined,
    isRunning,
    runTest,
  };
};
