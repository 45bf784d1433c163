import type { ContactAttempt } from '../alerts';
import type { Coordinates } from '../location';
import { computeSunPosition } from '../solar';

const MIN_AWAKE_SUN_ELEVATION_DEG = 8;

export interface WifiIdentity {
  /** Null where the platform withholds the network's name. */
  ssid: string | null;
  /** The network address, such as "192.168.178.0". */
  subnet: string | null;
}

/** `current` is null without Wi-Fi, and `home` before the first answer. */
export const classifyNetwork = (
  current: WifiIdentity | null,
  home: WifiIdentity | null,
): ContactAttempt['network'] => {
  if (!current || !home) {
    return 'other';
  }
  if (current.ssid !== null && home.ssid !== null) {
    return current.ssid === home.ssid ? 'home' : 'other';
  }
  return current.subnet === home.subnet ? 'homeSubnet' : 'other';
};

/** Whether the sun is so low that a healthy inverter may be switched off. */
export const isSunLow = (
  timestampMs: number,
  coordinates: Coordinates,
): boolean =>
  computeSunPosition(timestampMs, coordinates).elevationDeg <
  MIN_AWAKE_SUN_ELEVATION_DEG;
