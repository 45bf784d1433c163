import type {
  InverterError,
  InverterErrorReason,
} from '@/api/inverters/InverterError';
import { sumKnown } from '@/api/inverters/nullableMath';
import type { DcInput, Snapshot } from '@/api/inverters/readings';

export interface SnapshotSummary extends Omit<Snapshot, 'dcInputs'> {
  /** The sum of the inverters whose counter is known. */
  lifetimeKwh: number | null;
  strings: DcInput[];
}

const USER_MESSAGES: Record<InverterErrorReason, string> = {
  invalidAddress:
    'Enter an address on your home network, such as 192.168.178.40.',
  unreachable:
    'The inverter cannot be reached. Check its address and that it is awake.',
  timeout:
    'The inverter did not answer in time. Check its address and try again.',
  apiDisabled:
    "The inverter's local API is switched off, or this is another make. On a Fronius, enable Communication > Solar API.",
  passwordRequired: 'The inverter needs a password. Set INVERTER_PASSWORD.',
  wrongPassword: 'The inverter refused the password.',
  locked:
    'The inverter has locked the login after wrong passwords. Try again later.',
  sessionsFull:
    "All of the inverter's sessions are in use. Log out of its web page and try again.",
  httpsRequired:
    'The inverter insists on HTTPS with its own certificate. Enter readings by hand instead.',
  unsupportedDevice: 'This device is not supported. Check the make.',
  otherDevice: 'A different device answers at this address.',
  busy: 'The inverter is busy or restarting. Try again in a few minutes.',
  noData: 'The device answers, but has no values from the inverter.',
  invalidReply:
    "The device's reply cannot be read. Check the make and the address.",
};

export const describeInverterError = ({
  reason,
  message,
}: InverterError): string => `${USER_MESSAGES[reason]} (${message})`;

export const summarizeSnapshot = ({
  dcInputs,
  ...snapshot
}: Snapshot): SnapshotSummary => ({
  ...snapshot,
  lifetimeKwh: sumKnown(
    snapshot.yieldCounters.map(({ lifetimeKwh }) => lifetimeKwh),
  ),
  strings: dcInputs,
});
