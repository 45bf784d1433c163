import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { Entitlement } from '@sonnensoll/core/subscription';
import { NO_ENTITLEMENT } from '@sonnensoll/core/subscription';

/** The last entitlement that billing reported, kept for use offline. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementReceived: (state, { payload }: PayloadAction<Entitlement>) => {
      Object.assign(state, payload);
    },
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
