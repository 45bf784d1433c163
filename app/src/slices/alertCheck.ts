import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { notificationPermissionSchema } from '@/types/notifications';

export const alertCheckSchema = z.object({
  checkedAtMs: z.number().nullable(),
  /** The notification permission as last read; null if unknown. */
  permission: notificationPermissionSchema.nullable(),
});

type AlertCheck = z.infer<typeof alertCheckSchema>;

const initialState: AlertCheck = { checkedAtMs: null, permission: null };

/** Describes this phone, so it is not backed up. */
export const alertCheckSlice = createSlice({
  name: 'alertCheck',
  initialState,
  reducers: {
    alertCheckChanged: (
      state,
      { payload }: PayloadAction<Partial<AlertCheck>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const { alertCheckChanged } = alertCheckSlice.actions;
