import type { DeviceHandler } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';
import { listDcValues } from '../powerBalance';
import type { SimulatedDevice } from '../simulatedDevice';

const SERIAL = '8.0NX3SIM00001';

export const createKacoHandler =
  (device: SimulatedDevice): DeviceHandler =>
  ({ path, query }) => {
    if (query.get('device') !== '2') {
      return NOT_FOUND;
    }
    const { powers, counters } = device.getState();
    const totals = {
      pac: Math.round(powers.acW),
      eto: Math.floor(counters.acWh / 100),
    };
    if (path === '/getdev.cgi') {
      return {
        body: { inv: [{ isn: SERIAL, rate: 8000, ...totals }], num: 1 },
      };
    }
    if (path !== '/getdevdata.cgi' || query.get('sn') !== SERIAL) {
      return NOT_FOUND;
    }
    const inputs = listDcValues(powers);
    return {
      body: {
        flg: 1,
        ...totals,
        vpv: inputs.map(({ voltageV }) => Math.round(voltageV * 10)),
        ipv: inputs.map(({ currentA }) => Math.round(currentA * 100)),
      },
    };
  };
