import type { Timestamp } from '@treuva/domain/dates';

export interface StoredFile {
  id: string;
  companyId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Lower-case hex. */
  sha256: string;
  createdAt: Timestamp;
}

export interface FileTables {
  files: StoredFile;
}
