import type { Migration } from 'kysely';

const migration: Migration = {
  up: database =>
    database.schema
      .createTable('places')
      .addColumn('postcode', 'text', column => column.notNull())
      .addColumn('town', 'text', column => column.notNull())
      .addColumn('state', 'text', column => column.notNull())
      .addColumn('lat', 'float8', column => column.notNull())
      .addColumn('lon', 'float8', column => column.notNull())
      .addPrimaryKeyConstraint('places_pkey', ['postcode', 'town'])
      .execute(),
};

export default migration;
