import type { AttributionsResponse } from '@sonnensoll/core/places';

import type { Database } from '../database/database';

export const listAttributions = async (
  database: Database,
): Promise<AttributionsResponse> => {
  const rows = await database
    .selectFrom('attributions')
    .selectAll()
    .orderBy('kind')
    .orderBy('provider')
    .execute();
  return {
    attributions: rows.map(row => ({
      ...row,
      importedAt: row.importedAt.toISOString(),
    })),
  };
};
