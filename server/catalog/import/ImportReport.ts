import type { SaveResult } from '../saveSongs';

export const NO_DURATION_NOTE = 'without a duration, which a playlist needs';

export interface ImportCounts {
  addedCount: number;
  mergedCount: number;
  skippedCount: number;
}

interface RowGroup {
  rowCount: number;
  firstLocation: string;
}

/** The running totals of one file. A location is text such as "row 12". */
export class ImportReport implements ImportCounts {
  addedCount = 0;
  mergedCount = 0;
  skippedCount = 0;
  private removedCount = 0;
  private readonly groupsByNote = new Map<string, RowGroup>();

  recordSave({ addedCount, mergedCount, removedCount }: SaveResult): void {
    this.addedCount += addedCount;
    this.mergedCount += mergedCount;
    this.skippedCount += removedCount;
    this.removedCount += removedCount;
  }

  recordSkip(reason: string, location: string): void {
    this.skippedCount += 1;
    this.recordNote(`skipped: ${reason}`, location);
  }

  recordNote(note: string, location: string): void {
    const group = this.groupsByNote.get(note) ?? {
      rowCount: 0,
      firstLocation: location,
    };
    group.rowCount += 1;
    this.groupsByNote.set(note, group);
  }

  formatNotes(): string[] {
    const notes = [...this.groupsByNote].map(
      ([note, { rowCount, firstLocation }]) =>
        `${rowCount} ${note} (first at ${firstLocation})`,
    );
    return this.removedCount > 0
      ? [...notes, `${this.removedCount} skipped: removed by the operator`]
      : notes;
  }
}
