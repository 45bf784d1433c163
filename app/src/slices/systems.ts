import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PvSystem } from '@sonnensoll/core/system';
import { pvSystemSchema } from '@sonnensoll/core/system';

export const systemsStateSchema = z.object({
  list: z.array(pvSystemSchema),
  /** null selects all systems. */
  selectedId: z.string().nullable(),
});

const initialState: z.infer<typeof systemsStateSchema> = {
  list: [],
  selectedId: null,
};

export const systemsSlice = createSlice({
  name: 'systems',
  initialState,
  reducers: {
    systemSaved: (state, { payload: system }: PayloadAction<PvSystem>) => {
      const index = state.list.findIndex(({ id }) => id === system.id);
      if (index === -1) {
        state.list.push(system);
      } else {
        state.list[index] = system;
      }
    },
    systemRemoved: (state, { payload: systemId }: PayloadAction<string>) => {
      state.list = state.list.filter(({ id }) => id !== systemId);
      if (state.selectedId === systemId) {
        state.selectedId = null;
      }
    },
    systemSelected: (
      state,
      { payload: systemId }: PayloadAction<string | null>,
    ) => {
      state.selectedId = systemId;
    },
  },
});

export const { systemSaved, systemRemoved, systemSelected } =
  systemsSlice.actions;
