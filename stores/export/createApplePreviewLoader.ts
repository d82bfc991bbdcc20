import type { QueryClient } from '@tanstack/react-query';
import { waitForTimeout } from '../../domain/waitForTimeout';
import { MAX_APPLE_PREVIEW_COUNT, type ApplePreview } from '../../model/export';
import type { ExportService } from '../../services/ExportService';
import { getConnectionsQuery } from './exportQueries';

/** Rows that mount within this time share one request. */
const BATCH_WINDOW_MS = 100;

interface Batch {
  songIds: string[];
  previews: Promise<ApplePreview[]>;
}

export function createApplePreviewLoader(
  exportService: ExportService,
  queryClient: QueryClient,
): (songId: string) => Promise<ApplePreview | null> {
  let openBatch: Batch | null = null;

  async function sendBatch(songIds: string[]): Promise<ApplePreview[]> {
    await waitForTimeout(BATCH_WINDOW_MS);
    if (openBatch?.songIds === songIds) {
      openBatch = null;
    }
    const connections = await queryClient.ensureQueryData(
      getConnectionsQuery(exportService),
    );
    const isConfigured = connections.some(
      ({ service }) => service === 'appleMusic',
    );
    return isConfigured ? exportService.getApplePreviews(songIds) : [];
  }

  return async songId => {
    if (!openBatch || openBatch.songIds.length === MAX_APPLE_PREVIEW_COUNT) {
      const songIds: string[] = [];
      openBatch = { songIds, previews: sendBatch(songIds) };
    }
    openBatch.songIds.push(songId);
    const previews = await openBatch.previews;
    return previews.find(preview => preview.songId === songId) ?? null;
  };
}
