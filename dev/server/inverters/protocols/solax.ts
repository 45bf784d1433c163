import type { DeviceHandler } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { listDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';

const X3_PRO_G2_TYPE = 16;

const toWords = ({ powers, counters }: HomeState): number[] => {
  const inputs = listDcValues(powers);
  const lifetime = Math.floor(counters.acWh / 100);
  const words = new Uint16Array(100);
  words.fill(Math.round(powers.acW / 3), 6, 9);
  words.set(
    inputs.map(({ voltageV }) => voltageV * 10),
    9,
  );
  words.set(
    inputs.map(({ powerW }) => powerW),
    15,
  );
  words.set([lifetime & 0xffff, lifetime >> 16], 22);
  return [...words];
};

export const createSolaxHandler =
  (device: SimulatedDevice, password: string): DeviceHandler =>
  ({ path, body }) => {
    const form = new URLSearchParams(body);
    if (path !== '/' || form.get('optType') !== 'ReadRealTimeData') {
      return NOT_FOUND;
    }
    if (form.get('pwd') !== password) {
      return { status: 401, body: '' };
    }
    return {
      body: {
        sn: password,
        ver: '3.008.10',
        type: X3_PRO_G2_TYPE,
        Data: toWords(device.getState()),
        Information: [8, X3_PRO_G2_TYPE, 'MPT08TSIM00001'],
      },
    };
  };
