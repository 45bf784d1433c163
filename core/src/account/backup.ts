import { z } from 'zod';

/** PUT, GET and DELETE of the blob. */
export const BACKUP_PATH = '/v1/backup';
export const BACKUP_METADATA_PATH = '/v1/backup/metadata';

export const BACKUP_CONTENT_TYPE = 'application/octet-stream';
export const MAX_BACKUP_BYTES = 32 * 1024 * 1024;

/** Random on every write, so that none recurs after a discard. */
const revisionSchema = z.uuid().toLowerCase();

export const backupMetadataSchema = z.object({
  revision: revisionSchema,
  sizeBytes: z.int().positive(),
  updatedAt: z.iso.datetime(),
});

export type BackupMetadata = z.infer<typeof backupMetadataSchema>;

export const backupUploadQuerySchema = z.object({
  /** The revision this phone last wrote or restored. Omit to create a backup. */
  baseRevision: revisionSchema.optional(),
  /**
   * Random per installation. The last writer may overwrite its own upload, so
   * a lost response causes no conflict. Store it with the phone's data, not in
   * the keystore, which can outlive that data.
   */
  writerId: z.uuid().toLowerCase(),
  /** Incremented per upload, so that a delayed one cannot replace a later one. */
  sequenceNumber: z
    .string()
    .regex(/^\d{1,9}$/, 'must be an integer of at most 9 digits')
    .transform(Number),
});

export type BackupUploadQuery = z.output<typeof backupUploadQuerySchema>;

/** The precondition of GET and DELETE, taken from the metadata. */
export const backupRevisionQuerySchema = z.object({ revision: revisionSchema });
