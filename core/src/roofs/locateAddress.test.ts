import { describe, expect, it, vi } from 'vitest';

import type { Coordinates } from '../location';
import { locateAddress } from './locateAddress';

const ADDRESSES_BY_LAT: Record<number, string[]> = {
  50: [
    'Hauptstraße\t3\t\tNachbarort\t50.004\t10',
    'Hauptstraße\t3\t\tAu\t50.001\t10',
    'Ringweg\t5a\t\tAu\t50.002\t10',
  ],
  50.01: ['Hauptstr.\t5a\t\t\t50.011\t10', 'Hauptstr.\t21\t\tAu\t50.012\t10'],
};

const loadArea = ({ lat }: Coordinates) =>
  Promise.resolve({
    addresses: ADDRESSES_BY_LAT[lat]!.join('\n'),
    buildings: [],
  });

const createMatch = (houseNumber: string | null) => ({
  street: 'Hauptstr.',
  town: 'Au',
  postcode: null,
  houseNumber,
  cells: [
    { lat: 50, lon: 10 },
    { lat: 50.01, lon: 10 },
  ],
});

describe('locateAddress', () => {
  it('finds the house in the matched town', async () => {
    expect(await locateAddress(createMatch('3'), loadArea)).toMatchObject({
      isExact: true,
      address: { lat: 50.001 },
    });
  });

  it('loads no further cell once the house is found', async () => {
    const loadAreaSpy = vi.fn(loadArea);

    await locateAddress(createMatch('3'), loadAreaSpy);

    expect(loadAreaSpy).toHaveBeenCalledOnce();
  });

  it('continues in the next cell', async () => {
    expect(await locateAddress(createMatch('5a'), loadArea)).toMatchObject({
      isExact: true,
      address: { lat: 50.011 },
    });
  });

  it('marks the nearest number as inexact when the typed one is unknown', async () => {
    expect(await locateAddress(createMatch('19'), loadArea)).toMatchObject({
      isExact: false,
      address: { houseNumber: '21' },
    });
  });

  it('returns null without a house number', async () => {
    expect(await locateAddress(createMatch(null), loadArea)).toBeNull();
  });
});
