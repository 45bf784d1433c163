import type { Device } from './device';
import { hasReason, InverterError } from './InverterError';
import type { InverterMake } from './registry';

interface Candidate {
  make: InverterMake;
  device: Device;
}

/** Probes sequentially, because small devices fail under parallel requests. */
export const findMatchingMake = async (
  candidates: Candidate[],
): Promise<InverterMake | null> => {
  const timedOutOrigins = new Set<string>();
  let hasAnswered = false;

  for (const { make, device } of candidates) {
    const { driver, origin, liveChannel } = device;
    if (timedOutOrigins.has(origin)) {
      continue;
    }
    try {
      const isMatch = await liveChannel.runExclusive(() =>
        driver.probeDevice(liveChannel.sendRequest),
      );
      if (isMatch) {
        return make;
      }
      hasAnswered = true;
    } catch (error) {
      if (hasReason(error, 'timeout')) {
        timedOutOrigins.add(origin);
      } else if (hasReason(error, 'busy', 'invalidReply')) {
        hasAnswered = true;
      } else if (!hasReason(error, 'unreachable')) {
        throw error;
      }
    }
  }

  if (!hasAnswered) {
    throw new InverterError('unreachable', 'No probe received a reply');
  }
  return null;
};
