import { createMMKV } from 'react-native-mmkv';

import type { Entitlement } from '@sonnensoll/core/subscription';
import { NO_ENTITLEMENT } from '@sonnensoll/core/subscription';

export interface DevSettings {
  clockOffsetMs: number;
  isOffline: boolean;
  isLocalNetworkDenied: boolean;
  /** Serves the fixed table of days instead of asking the backend. */
  usesExpectationTable: boolean;
  entitlement: Entitlement;
}

const DEFAULT_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  isOffline: false,
  isLocalNetworkDenied: false,
  usesExpectationTable: false,
  entitlement: NO_ENTITLEMENT,
};

const SETTINGS_KEY = 'settings';
const storage = createMMKV({ id: 'sonnensoll-dev' });

let settings: DevSettings = {
  ...DEFAULT_SETTINGS,
  ...(JSON.parse(
    storage.getString(SETTINGS_KEY) ?? '{}',
  ) as Partial<DevSettings>),
};

export const getDevSettings = (): DevSettings => settings;

export const updateDevSettings = (changes: Partial<DevSettings>): void => {
  settings = { ...settings, ...changes };
  storage.set(SETTINGS_KEY, JSON.stringify(settings));
};

export const subscribeToDevSettings = (listener: () => void): (() => void) =>
  storage.addOnValueChangedListener(listener).remove;
