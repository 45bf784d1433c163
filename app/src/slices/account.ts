import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Account } from '@sonnensoll/core/account';
import { accountSchema } from '@sonnensoll/core/account';

const pendingSignInSchema = z.object({
  email: z.string(),
  requestSecret: z.string(),
  requestedAtMs: z.number(),
});

export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

export const accountStateSchema = z.object({
  current: accountSchema.nullable(),
  /** Persisted, because the link in the mail may cold-start the app. */
  pendingSignIn: pendingSignInSchema.nullable(),
  /** When the backend last confirmed the session. */
  verifiedAtMs: z.number(),
  /** The session ended without the owner signing out. */
  isSessionLost: z.boolean(),
});

const initialState: z.infer<typeof accountStateSchema> = {
  current: null,
  pendingSignIn: null,
  verifiedAtMs: 0,
  isSessionLost: false,
};

/** The session token is in the keystore, and is valid only while `current` is set. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    pendingSignInChanged: (
      state,
      { payload }: PayloadAction<PendingSignIn | null>,
    ) => {
      state.pendingSignIn = payload;
    },
    signedIn: (
      _state,
      { payload }: PayloadAction<{ current: Account; verifiedAtMs: number }>,
    ) => ({ ...initialState, ...payload }),
    sessionVerified: (state, { payload: nowMs }: PayloadAction<number>) => {
      state.verifiedAtMs = nowMs;
    },
    signedOut: () => initialState,
    sessionLost: () => ({ ...initialState, isSessionLost: true }),
  },
});

export const {
  pendingSignInChanged,
  signedIn,
  sessionVerified,
  signedOut,
  sessionLost,
} = accountSlice.actions;
