import type { PvSystem } from '@sonnensoll/core/system';

export const joinSystemNames = (systems: readonly PvSystem[]): string =>
  systems.map(({ name }) => name).join(', ');
