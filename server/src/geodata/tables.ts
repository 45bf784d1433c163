import type { Attribution, PostcodePlace } from '@sonnensoll/core/places';
import type { AreaResponse } from '@sonnensoll/core/roofs';

declare module '../database/database' {
  interface Tables {
    attributions: Attribution & { importedAt: Date };
    buildings: AreaResponse['buildings'][number] & {
      cellId: number;
      tile: string | null;
    };
    places: PostcodePlace;
  }
}
