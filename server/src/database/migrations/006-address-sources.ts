import type { Migration } from 'kysely';
import { sql } from 'kysely';

const migration: Migration = {
  up: async database => {
    await sql`ALTER TABLE addresses ADD COLUMN source text COLLATE "C"`.execute(
      database,
    );
  },
};

export default migration;
