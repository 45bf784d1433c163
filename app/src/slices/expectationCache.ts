import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

const cachedYearSchema = z.object({
  fetchedAtMs: z.number(),
  hasHours: z.boolean(),
  dayCount: z.number(),
  /** Days that were due but absent from the response. */
  gapCount: z.number(),
  /** Successive fetches that closed no gap. */
  retryCount: z.number(),
});

export type CachedYear = z.infer<typeof cachedYearSchema>;

const cachedFaceSchema = z.object({
  years: z.record(z.string(), cachedYearSchema),
  recentFetchedAtMs: z.number(),
});

export type CachedFace = z.infer<typeof cachedFaceSchema>;

export const expectationCacheSchema = z.object({
  faces: z.record(z.string(), cachedFaceSchema),
  updatedAtMs: z.number().nullable(),
});

const initialState: z.infer<typeof expectationCacheSchema> = {
  faces: {},
  updatedAtMs: null,
};

interface FetchResult {
  faceKey: string;
  fetchedAtMs: number;
  includesToday: boolean;
  years: Record<string, CachedYear>;
}

/** Records what was fetched when. The days themselves are in `faceDaySeries`. */
export const expectationCacheSlice = createSlice({
  name: 'expectationCache',
  initialState,
  reducers: {
    expectationFetched: (state, { payload }: PayloadAction<FetchResult>) => {
      const face = state.faces[payload.faceKey];
      state.faces[payload.faceKey] = {
        years: { ...face?.years, ...payload.years },
        recentFetchedAtMs: payload.includesToday
          ? payload.fetchedAtMs
          : (face?.recentFetchedAtMs ?? 0),
      };
      if (payload.includesToday) {
        state.updatedAtMs = payload.fetchedAtMs;
      }
    },
    faceEvicted: (state, { payload: faceKey }: PayloadAction<string>) => {
      const { [faceKey]: _evicted, ...otherFaces } = state.faces;
      state.faces = otherFaces;
    },
  },
});

export const { expectationFetched, faceEvicted } =
  expectationCacheSlice.actions;
