export interface BackupRow {
  uid: string;
  revision: string;
  writerId: string;
  sequenceNumber: number;
  updatedAt: Date;
  ciphertext: Buffer;
}

declare module '../database/database' {
  interface Tables {
    backups: BackupRow;
  }
}
