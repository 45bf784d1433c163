import { useRef, useState } from 'react';

import { getErrorText } from '@/utils/getErrorText';
import { logger } from '@/utils/logger';

export interface AccountOperation {
  isRunning: boolean;
  errorText: string | undefined;
  /** Never rejects. Does nothing while an earlier operation is running. */
  runOperation: (operation: () => Promise<unknown>) => Promise<void>;
}

/** Tracks the progress and the error of one account or backup operation. */
export const useAccountOperation = (): AccountOperation => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  const runOperation: AccountOperation['runOperation'] = async operation => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorText(undefined);
    try {
      await operation();
    } catch (error) {
      logger.warn('account operation failed', error);
      setErrorText(getErrorText(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { isRunning, errorText, runOperation };
};
