import type { JSONColumnType } from 'kysely';

import type { Coordinates } from '@sonnensoll/core/location';
import type { FaceOrientation } from '@sonnensoll/core/system';

import type { PvgisFace } from './parseReplies';
import type { PvgisSite } from './pvgisClient';

export type FaceKey = Coordinates & FaceOrientation;

declare module '../database/database' {
  interface Tables {
    pvgisSites: Coordinates & { site: JSONColumnType<PvgisSite> };
    pvgisFaces: FaceKey & { face: JSONColumnType<PvgisFace> };
  }
}
