import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { entitlementSchema } from '@sonnensoll/core/subscription';

import { accountSlice, accountStateSchema } from '@/slices/account';
import { alertCheckSchema, alertCheckSlice } from '@/slices/alertCheck';
import { backupSlice, backupStateSchema } from '@/slices/backup';
import { entitlementSlice } from '@/slices/entitlement';
import {
  expectationCacheSchema,
  expectationCacheSlice,
} from '@/slices/expectationCache';
import { invertersSlice, invertersStateSchema } from '@/slices/inverters';
import { preferencesSchema, preferencesSlice } from '@/slices/preferences';
import { statusSlice } from '@/slices/status';
import { systemsSlice, systemsStateSchema } from '@/slices/systems';
import type { SeriesStore } from '@/storage/SeriesStore';
import type { SliceStorage } from '@/storage/SliceStorage';
import type { AppServices } from '@/types/services';
import type { RunExclusive } from '@/utils/createKeyedMutex';

/** The third argument of every thunk. */
export interface TaskContext {
  services: AppServices;
  series: SeriesStore;
  runExclusive: RunExclusive;
  /** Writes the persisted slices now. Rejects if storage is full. */
  flushState: () => Promise<void>;
}

// The state's type is inferred from this return value.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
const createRootReducer = (storage: SliceStorage) =>
  combineReducers({
    account: storage.persist(accountSlice, accountStateSchema),
    alertCheck: storage.persist(alertCheckSlice, alertCheckSchema),
    backup: storage.persist(backupSlice, backupStateSchema),
    entitlement: storage.persist(entitlementSlice, entitlementSchema),
    expectationCache: storage.persist(
      expectationCacheSlice,
      expectationCacheSchema,
    ),
    inverters: storage.persist(invertersSlice, invertersStateSchema),
    preferences: storage.persist(preferencesSlice, preferencesSchema),
    status: statusSlice.reducer,
    systems: storage.persist(systemsSlice, systemsStateSchema),
  });

export type StoreState = ReturnType<ReturnType<typeof createRootReducer>>;

export type Task<Result = Promise<void>> = ThunkAction<
  Result,
  StoreState,
  TaskContext,
  UnknownAction
>;

export interface AppStore extends Store<StoreState> {
  dispatch: ThunkDispatch<StoreState, TaskContext, UnknownAction>;
}

export const createAppStore = (
  storage: SliceStorage,
  context: TaskContext,
): AppStore =>
  configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // redux-persist's own actions carry functions.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
