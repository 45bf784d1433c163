import type { Migration } from 'kysely';
import { sql } from 'kysely';

const migration: Migration = {
  up: async database => {
    await sql`
      CREATE TABLE push_tokens (
        token text COLLATE "C" PRIMARY KEY,
        session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
        last_wake_up_date date,
        ticket_id text,
        ticket_issued_at timestamptz
      );
    `.execute(database);
  },
};

export default migration;
