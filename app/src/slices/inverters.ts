import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { InverterState } from '@/types/inverterState';
import { inverterStateSchema } from '@/types/inverterState';

import { systemRemoved } from './systems';

export const invertersStateSchema = z.object({
  bySystemId: z.record(z.string(), inverterStateSchema),
});

export const INITIAL_INVERTER_STATE: InverterState = {
  status: 'pending',
  snapshot: null,
  deviceIds: [],
  equipment: { hasMeter: false, hasBattery: false, meterId: null },
  homeWifi: null,
  inputs: [],
  hasLog: null,
  logPlannedAtMs: null,
  logJobs: [],
};

const initialState: z.infer<typeof invertersStateSchema> = { bySystemId: {} };

export const invertersSlice = createSlice({
  name: 'inverters',
  initialState,
  reducers: {
    inverterStateChanged: (
      state,
      {
        payload: { systemId, ...changes },
      }: PayloadAction<{ systemId: string } & Partial<InverterState>>,
    ) => {
      state.bySystemId[systemId] = {
        ...(state.bySystemId[systemId] ?? INITIAL_INVERTER_STATE),
        ...changes,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(systemRemoved, (state, { payload: systemId }) => {
      state.bySystemId = Object.fromEntries(
        Object.entries(state.bySystemId).filter(([id]) => id !== systemId),
      );
    }),
});

export const { inverterStateChanged } = invertersSlice.actions;
