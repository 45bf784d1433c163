import type { InverterMake } from '@/api/inverters/registry';

import type { DeviceHandler, DeviceReply } from './deviceServer';
import type { FaultType } from './faults';
import { createFroniusHandler } from './protocols/fronius';
import { createKacoHandler } from './protocols/kaco';
import { createOpenDtuHandler } from './protocols/openDtu';
import { createPlenticoreHandler } from './protocols/plenticore';
import { createSmaHandler } from './protocols/sma';
import { createSolaxHandler } from './protocols/solax';
import type { SimulatedDevice } from './simulatedDevice';

export interface InverterModel {
  id: string;
  make: InverterMake;
  label: string;
  password?: string;
  hasBattery?: boolean;
  createHandler: (device: SimulatedDevice) => DeviceHandler;
  /** The make's own reply to every request while a fault is active. */
  faultReplies?: Partial<Record<FaultType, DeviceReply>>;
}

const PASSWORD = 'Sonne-2024';
const SOLAX_DONGLE_SERIAL = 'SXSIM00001';
const METER_SERIAL = '19480001';

const FRONIUS_FAULT_REPLIES = {
  apiDisabled: { status: 404, body: 'SolarAPI disabled by customer config' },
};

export const INVERTER_MODELS: InverterModel[] = [
  {
    id: 'fronius-symo',
    make: 'fronius',
    label: 'Fronius Symo + Smart Meter',
    createHandler: device =>
      createFroniusHandler(device, {
        serial: '1000001',
        isGen24: false,
        meterSerial: METER_SERIAL,
      }),
    faultReplies: FRONIUS_FAULT_REPLIES,
  },
  {
    id: 'fronius-gen24',
    make: 'fronius',
    label: 'Fronius GEN24 + BYD',
    hasBattery: true,
    createHandler: device =>
      createFroniusHandler(device, {
        serial: '1000002',
        isGen24: true,
        meterSerial: METER_SERIAL,
      }),
    faultReplies: FRONIUS_FAULT_REPLIES,
  },
  {
    id: 'fronius-no-meter',
    make: 'fronius',
    label: 'Fronius Primo',
    createHandler: device =>
      createFroniusHandler(device, {
        serial: '1000003',
        isGen24: false,
        meterSerial: null,
      }),
    faultReplies: FRONIUS_FAULT_REPLIES,
  },
  {
    id: 'kostal',
    make: 'kostal',
    label: 'Kostal Plenticore plus + BYD',
    password: PASSWORD,
    hasBattery: true,
    createHandler: device => createPlenticoreHandler(device, PASSWORD),
  },
  {
    id: 'sma',
    make: 'sma',
    label: 'SMA Sunny Tripower',
    password: PASSWORD,
    createHandler: device => createSmaHandler(device, PASSWORD),
    faultReplies: {
      sessionsFull: { body: { err: 503 } },
      httpsOnly: { body: { err: 404 } },
    },
  },
  {
    id: 'solax',
    make: 'solax',
    label: 'SolaX X3 PRO G2',
    password: SOLAX_DONGLE_SERIAL,
    createHandler: device => createSolaxHandler(device, SOLAX_DONGLE_SERIAL),
    faultReplies: { httpsOnly: { status: 405, body: '' } },
  },
  {
    id: 'kaco',
    make: 'kaco',
    label: 'KACO blueplanet NX3',
    createHandler: createKacoHandler,
  },
  {
    id: 'hoymiles',
    make: 'hoymiles',
    label: 'OpenDTU + Hoymiles',
    createHandler: createOpenDtuHandler,
  },
];
