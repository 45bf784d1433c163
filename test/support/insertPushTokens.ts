import type { DatabaseConnection } from '@sonnensoll/server/database/database';

/** Inserts `tokenCount` sessions with a random push token each. */
export const insertPushTokens = async (
  { pool }: DatabaseConnection,
  tokenCount: number,
): Promise<string[]> => {
  const { rows } = await pool.query<{ token: string }>(
    `WITH new_account AS (
       INSERT INTO accounts (provider, subject)
       VALUES ('apple', gen_random_uuid()) RETURNING uid
     ), new_sessions AS (
       INSERT INTO sessions (token_hash, uid, expires_at)
       SELECT uuid_send(gen_random_uuid()), uid, 'infinity'
       FROM new_account, generate_series(1, $1) RETURNING id
     )
     INSERT INTO push_tokens (token, session_id)
     SELECT 'ExponentPushToken[' || id || ']', id FROM new_sessions
     RETURNING token`,
    [tokenCount],
  );
  return rows.map(row => row.token);
};
