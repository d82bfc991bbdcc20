import { FileReadError } from '../FileReadError';
import {
  BYTES_PER_MB,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_EXPANDED_SIZE_MB,
  MAX_FILE_SIZE_MB,
} from '../importLimits';

export function assertEntrySize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new FileReadError('entryTooLarge');
  }
}

/** Enforces the limits that all archives of one import share. */
export class ArchiveBudget {
  private entryCount = 0;
  private expandedBytes = 0;

  addEntries(entryCount: number): void {
    this.entryCount += entryCount;
    if (this.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new FileReadError('tooManyEntries');
    }
  }

  addExpandedBytes(sizeBytes: number): void {
    this.expandedBytes += sizeBytes;
    if (this.expandedBytes > MAX_EXPANDED_SIZE_MB * BYTES_PER_MB) {
      throw new FileReadError('archiveTooLarge');
    }
  }
}
