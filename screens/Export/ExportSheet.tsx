import { useMemo, type ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { FALLBACK_SEARCH_SERVICE } from '../../domain/export/getSongSearchUrl';
import { planExport } from '../../domain/export/planExport';
import { formatCount } from '../../domain/format/numbers';
import type { PublicPlaylist } from '../../model/playlist';
import { FileOptions } from './FileOptions';

interface ExportSheetProps {
  playlist: PublicPlaylist;
  onClose(): void;
  /** Replaces the songs that a service lacks. Absent where the playlist is read-only. */
  onReplaceSongs?(songIds: string[]): void;
}

export function ExportSheet({
  playlist,
  onClose,
}: ExportSheetProps): ReactElement {
  const { tracks } = useMemo(() => planExport(playlist), [playlist]);
  return (
    <Sheet
      title={`Export ${formatCount(tracks.length, 'song')}`}
      onClose={onClose}
    >
      <FileOptions
        title={playlist.title}
        tracks={tracks}
        searchService={FALLBACK_SEARCH_SERVICE}
      />
    </Sheet>
  );
}
