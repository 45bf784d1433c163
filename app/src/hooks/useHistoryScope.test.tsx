import type { FC, PropsWithChildren } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';

import { RuntimeContext } from '@/api/RuntimeContext';
import { getRuntime } from '@/runtime';
import { meterReadingSeries } from '@/storage/series/meterReadings';

import { useHistoryScope } from './useHistoryScope';

test('a reading of an unselected system invalidates the memoized scope', async () => {
  const runtime = await getRuntime(createFakeServices({ now: () => 0 }));
  const wrapper: FC<PropsWithChildren> = ({ children }) => (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>{children}</StoreProvider>
    </RuntimeContext>
  );
  const { result } = renderHook(useHistoryScope, { wrapper });
  const previousScope = result.current;
  const reading = { date: '2026-06-01', counterKwh: 100 };

  act(() => {
    runtime.series.write(meterReadingSeries, 'garage', [
      [reading.date, reading],
    ]);
  });

  expect(result.current).not.toBe(previousScope);
});
