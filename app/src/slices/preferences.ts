import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { tariffsSchema } from '@sonnensoll/core/prices';

import { NOTIFICATION_KINDS } from '@/types/notifications';

export const preferencesSchema = z.object({
  tariffs: tariffsSchema,
  co2KgPerKwh: z.number().nonnegative(),
  language: z.enum(['system', 'de', 'en']),
  colorScheme: z.enum(['system', 'light', 'dark']),
  notifications: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  tariffs: {
    electricity: { initialEurPerKwh: 0.35, changes: [] },
    feedIn: { initialEurPerKwh: 0.08, changes: [] },
  },
  co2KgPerKwh: 0.38,
  language: 'system',
  colorScheme: 'system',
  notifications: {
    underperform: true,
    stringFail: true,
    stringLow: true,
    bypass: true,
    batteryToGrid: true,
    noContact: true,
    meterReminder: false,
  },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
