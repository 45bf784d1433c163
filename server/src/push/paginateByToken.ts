import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../database/database';

/** Yields the rows of `query` by keyset pagination, in constant memory. */
export async function* paginateByToken<Row extends { token: string }>(
  query: SelectQueryBuilder<Tables, 'pushTokens', Row>,
  pageSize: number,
): AsyncGenerator<Row[]> {
  let lastToken = '';
  for (;;) {
    const rows: Row[] = await query
      .where('token', '>', lastToken)
      .orderBy('token')
      .limit(pageSize)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return;
    }
    lastToken = lastRow.token;
    yield rows;
  }
}
