import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { backupMetadataSchema } from '@sonnensoll/core/account';

import { signedIn } from './account';

/** Why automatic backup waits for the owner's decision. */
const pauseReasonSchema = z.enum([
  'conflict',
  'discarded',
  'damagedData',
  'noSystems',
  'tooLarge',
]);

export type PauseReason = z.infer<typeof pauseReasonSchema>;

export const backupStateSchema = z.object({
  /** The code itself is in the keystore. */
  recoveryCodeState: z.enum(['none', 'unconfirmed', 'confirmed']),
  /** The account to which all following fields refer. */
  uid: z.string().nullable(),
  isEnabled: z.boolean(),
  writerId: z.string().nullable(),
  sequenceNumber: z.int(),
  /** The backup that this phone last uploaded or restored. */
  lastBackup: backupMetadataSchema.nullable(),
  /** By the phone's clock. */
  uploadedAtMs: z.number(),
  uploadState: z.enum(['upToDate', 'pending', 'uploading']),
  lastError: z.enum(['unreachable', 'failed']).nullable(),
  pauseReason: pauseReasonSchema.nullable(),
});

export type BackupState = z.infer<typeof backupStateSchema>;

const initialState: BackupState = {
  recoveryCodeState: 'none',
  uid: null,
  isEnabled: false,
  writerId: null,
  sequenceNumber: 0,
  lastBackup: null,
  uploadedAtMs: 0,
  uploadState: 'pending',
  lastError: null,
  pauseReason: null,
};

const resetState = (
  { recoveryCodeState }: BackupState,
  uid: string | null,
): BackupState => ({ ...initialState, recoveryCodeState, uid });

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupChanged: (
      state,
      { payload }: PayloadAction<Partial<BackupState>>,
    ) => {
      Object.assign(state, payload);
    },
    backupReset: state => resetState(state, state.uid),
  },
  extraReducers: builder => {
    // The owner's consent to upload holds for one account only.
    builder.addCase(signedIn, (state, { payload: { current } }) =>
      current.uid === state.uid ? state : resetState(state, current.uid),
    );
  },
});

export const { backupChanged, backupReset } = backupSlice.actions;
