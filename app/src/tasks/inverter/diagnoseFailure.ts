import { hasReason, InverterError } from '@/api/inverters/InverterError';
import type { InverterProblem } from '@/types/inverterState';
import type { AppServices } from '@/types/services';
import { logger } from '@/utils/logger';

/** Names the cause of a failed request. Rethrows anything but an InverterError. */
export const diagnoseFailure = async (
  error: unknown,
  { homeNetwork, isInForeground }: AppServices,
): Promise<InverterProblem> => {
  if (!(error instanceof InverterError)) {
    throw error;
  }
  logger.warn(`inverter request failed (${error.reason}): ${error.message}`);
  // A denied permission looks like any other failed connection.
  const isAccessDenied =
    hasReason(error, 'unreachable', 'timeout') &&
    isInForeground() &&
    (await homeNetwork.checkAccess()) === 'denied';
  return isAccessDenied ? 'localNetworkDenied' : error.reason;
};
