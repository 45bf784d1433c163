import { InverterError } from '@/api/inverters/InverterError';
import type { Snapshot } from '@/api/inverters/readings';

/** A device without a counter value may also lack its serial. */
export const listDeviceIds = ({ yieldCounters }: Snapshot): string[] =>
  yieldCounters
    .filter(({ lifetimeKwh }) => lifetimeKwh !== null)
    .map(({ deviceId }) => deviceId);

/**
 * Throws if `snapshot` has only unknown inverters. On a neighbour's Wi-Fi the
 * same address can lead to their inverter, whose log would replace the owner's.
 */
export const assertKnownDevice = (
  snapshot: Snapshot,
  knownIds: readonly string[],
): void => {
  const deviceIds = listDeviceIds(snapshot);
  if (
    knownIds.length > 0 &&
    deviceIds.length > 0 &&
    !deviceIds.some(id => knownIds.includes(id))
  ) {
    throw new InverterError(
      'otherDevice',
      'No deviceId of the snapshot has been read before',
    );
  }
};
