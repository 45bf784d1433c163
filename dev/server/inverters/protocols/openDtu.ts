import type { DeviceHandler } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { toDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';
import type { HomeState } from '../timeline';

const SERIAL = '138200000001';

const toChannel = (powerW: number, lifetimeWh: number): object => ({
  Power: { v: powerW, u: 'W', d: 1 },
  YieldTotal: { v: Math.round(lifetimeWh) / 1000, u: 'kWh', d: 3 },
});

const toDcChannel = (powerW: number, lifetimeWh: number): object => ({
  ...toChannel(powerW, lifetimeWh),
  Voltage: { v: toDcValues(powerW).voltageV, u: 'V', d: 1 },
});

/** The inputs carry the home's strings, where a real unit has single modules. */
const getChannels = ({ powers, counters }: HomeState): object => ({
  AC: { 0: { Power: { v: powers.acW, u: 'W', d: 1 } } },
  INV: {
    0: { YieldTotal: { v: Math.round(counters.acWh) / 1000, u: 'kWh', d: 3 } },
  },
  DC: {
    0: toDcChannel(powers.input1W, counters.input1Wh),
    1: toDcChannel(powers.input2W, counters.input2Wh),
    2: toDcChannel(0, 0),
  },
});

export const createOpenDtuHandler =
  (device: SimulatedDevice): DeviceHandler =>
  ({ path, query }) => {
    if (path !== '/api/livedata/status') {
      return NOT_FOUND;
    }
    const state = device.getState();
    const isProducing = state.powers.acW > 0;
    const inverter = {
      serial: SERIAL,
      name: 'Dach',
      reachable: isProducing,
      producing: isProducing,
      ...(query.get('inv') === SERIAL && getChannels(state)),
    };
    const total = toChannel(state.powers.acW, state.counters.acWh);
    return { body: { inverters: [inverter], total, hints: {} } };
  };
