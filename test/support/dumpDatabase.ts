import type { DatabaseConnection } from '@sonnensoll/server/database/database';

type Connection = Pick<DatabaseConnection, 'database' | 'pool'>;
type Row = Record<string, unknown>;

/** Returns the rows of every non-empty table, by table name. */
export const dumpDatabase = async ({
  database,
  pool,
}: Connection): Promise<Record<string, Row[]>> => {
  const rowsByTable: Record<string, Row[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await pool.query<Row>(`TABLE ${name}`);
    if (rows.length > 0) {
      rowsByTable[name] = rows;
    }
  }
  return rowsByTable;
};

/** Returns every stored value as text, binary ones in three encodings. */
export const dumpDatabaseText = async (
  connection: Connection,
): Promise<string> =>
  Object.values(await dumpDatabase(connection))
    .flat()
    .flatMap(row => Object.values(row))
    .flatMap(value =>
      Buffer.isBuffer(value)
        ? [value.toString(), value.toString('hex'), value.toString('base64url')]
        : [JSON.stringify(value)],
    )
    .join('\n');
