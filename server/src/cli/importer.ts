import type { DatabaseConnection } from '../database/database';

export interface ImportContext extends DatabaseConnection {
  reportProgress: (message: string) => void;
}

/** The default export of each module in `importers/`. */
export interface Importer {
  /** Reorders `paths` when some files must be loaded before others. */
  sortPaths?: (paths: string[]) => string[];
  /** Loads one file and returns a summary. Throws without changing any data. */
  importFile: (path: string, context: ImportContext) => Promise<string>;
}
