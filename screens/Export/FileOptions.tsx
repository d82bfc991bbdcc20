import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { DividedList, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getSongSearchUrl } from '../../domain/export/getSongSearchUrl';
import {
  createFileName,
  formatCsv,
  formatM3u8,
  formatSongList,
} from '../../domain/export/playlistFiles';
import { formatCount } from '../../domain/format/numbers';
import { isDeviceSongId } from '../../domain/song/songOrigin';
import type { StreamingService } from '../../model/streamingService';
import type { Track } from '../../model/track';
import { resolveUrl } from '../../services/api/resolveUrl';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

type FileFormat = 'csv' | 'm3u8' | 'text';

interface FileOptionsProps {
  title: string;
  tracks: Track[];
  /** An M3U8 entry without audio links to a search on this service. */
  searchService: StreamingService;
  onShowLinks(): void;
}

/** The ways to export that need neither a streaming service nor a connection. */
export function FileOptions({
  title,
  tracks,
  searchService,
  onShowLinks,
}: FileOptionsProps): ReactElement {
  const { api, shareService } = useServices();
  const { audioResolver } = useStores();
  const deviceSongCount = tracks.filter(({ songId }) =>
    isDeviceSongId(songId),
  ).length;

  function getLocation(track: Track): string {
    if (isDeviceSongId(track.songId)) {
      // A player looks for a relative name beside the playlist file, and skips one that it cannot find.
      const name = audioResolver.findDeviceSong(track)?.file.name;
      return `./${name ?? track.title}`;
    }
    const url =
      track.audioUrl ??
      track.previewUrl ??
      getSongSearchUrl(searchService, track);
    return resolveUrl(api.serverUrl, url ?? '');
  }

  function exportTracks(format: FileFormat): Promise<void> {
    switch (format) {
      case 'csv':
        return shareService.saveFile({
          name: createFileName(title, format),
          mimeType: 'text/csv',
          text: formatCsv(tracks),
        });
      case 'm3u8':
        return shareService.saveFile({
          name: createFileName(title, format),
          mimeType: 'audio/x-mpegurl',
          text: formatM3u8(title, tracks, getLocation),
        });
      case 'text':
        return shareService.copyText(formatSongList(tracks));
    }
  }

  const fileExport = useMutation({ mutationFn: exportTracks });
  return (
    <>
      <DividedList>
        <ListRow
          icon="file-delimited-outline"
          label="CSV file"
          detail="For playlist transfer apps and spreadsheets"
          onPress={() => fileExport.mutate('csv')}
        />
        <ListRow
          icon="file-music-outline"
          label="M3U8 file"
          detail={
            deviceSongCount > 0
              ? 'For music players. Save it beside your songs'
              : 'For music players'
          }
          onPress={() => fileExport.mutate('m3u8')}
        />
        <ListRow
          icon="content-copy"
          label="Copy as text"
          detail="One song on each line"
          onPress={() => fileExport.mutate('text')}
        />
        {deviceSongCount < tracks.length && (
          <ListRow
            icon="magnify"
            label="Find each song"
            detail="A search link for every song"
            onPress={onShowLinks}
          />
        )}
      </DividedList>
      {fileExport.isSuccess && fileExport.variables === 'text' && (
        <Notice
          tone="success"
          message={`Copied ${formatCount(tracks.length, 'song')}.`}
        />
      )}
      <ErrorNotice error={fileExport.error} />
    </>
  );
}
