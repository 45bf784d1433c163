import type { Attribution, PostcodePlace } from '@sonnensoll/core/places';

declare module '../database/database' {
  interface Tables {
    attributions: Attribution & { importedAt: Date };
    places: PostcodePlace;
  }
}
