import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

interface Status {
  /** Follows the clock once a minute, so that rendering stays pure. */
  nowMs: number;
  isOnline: boolean;
  isSyncingExpectations: boolean;
  expectationError: 'unreachable' | 'refused' | null;
  /** Faces for which the backend has no data, because they lie at sea. */
  overSeaFaceKeys: string[];
  hasUnsavedChanges: boolean;
  hasDamagedData: boolean;
}

const initialState: Status = {
  nowMs: 0,
  isOnline: true,
  isSyncingExpectations: false,
  expectationError: null,
  overSeaFaceKeys: [],
  hasUnsavedChanges: false,
  hasDamagedData: false,
};

/** State of the running app. It is not persisted. */
export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<Status>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
