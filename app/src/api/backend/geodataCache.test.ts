import { expect, test, vi } from 'vitest';

import { createGeodataApi } from './geodataApi';
import { getGeodataCache } from './geodataCache';
import type { HttpClient } from './httpClient';

const HOUSE = { lat: 49.790144, lon: 9.953271, street: 'Lindenweg' };
const AREA = { addresses: '', buildings: [] };

const createMockedApi = () => {
  const requestJson = vi.fn().mockResolvedValue(AREA);
  return {
    requestJson,
    api: createGeodataApi({ requestJson } as unknown as HttpClient),
  };
};

test.each(['getStreets', 'getArea', 'getRegister'] as const)(
  '%s sends only the rounded location',
  async methodName => {
    const { api, requestJson } = createMockedApi();

    await api[methodName](HOUSE);

    expect(requestJson.mock.lastCall?.[1].params).toEqual({
      lat: 49.79,
      lon: 9.95,
    });
  },
);

test('two locations in one cell share a request', async () => {
  const { api, requestJson } = createMockedApi();

  await getGeodataCache(api).loadArea(HOUSE);
  await getGeodataCache(api).loadArea({ lat: 49.79, lon: 9.95 });

  expect(requestJson).toHaveBeenCalledOnce();
});

test('a failed request is not cached', async () => {
  const { api, requestJson } = createMockedApi();
  requestJson.mockRejectedValueOnce(new Error('unreachable'));
  await expect(getGeodataCache(api).loadArea(HOUSE)).rejects.toThrow();

  expect(await getGeodataCache(api).loadArea(HOUSE)).toBe(AREA);
});
