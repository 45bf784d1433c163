import type { Migration } from 'kysely';
import { sql } from 'kysely';

const migration: Migration = {
  up: async database => {
    await sql`
      CREATE TABLE accounts (
        uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        provider text NOT NULL CHECK (provider IN ('email', 'apple')),
        subject text NOT NULL,
        email text,
        encrypted_apple_token text,
        UNIQUE (provider, subject)
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        token_hash bytea NOT NULL UNIQUE,
        uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_uid_index ON sessions (uid);

      CREATE TABLE sign_in_requests (
        secret_hash bytea PRIMARY KEY,
        email text NOT NULL,
        code_hash bytea NOT NULL,
        link_token_hash bytea NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE apple_nonces (
        nonce_hash bytea PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE rate_limit_counters (
        key_hash bytea PRIMARY KEY,
        hit_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE backups (
        uid uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
        revision uuid NOT NULL,
        writer_id uuid NOT NULL,
        sequence_number integer NOT NULL,
        updated_at timestamptz NOT NULL,
        ciphertext bytea NOT NULL
      );
      -- Ciphertext is incompressible, so PostgreSQL need not try.
      ALTER TABLE backups ALTER ciphertext SET STORAGE EXTERNAL;
    `.execute(database);
  },
};

export default migration;
