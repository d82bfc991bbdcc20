import type { PublicPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { getSegments } from '../playlist/TempoTarget';
import { listTrackSpans } from '../playlist/trackLayout';
import { isDeviceSongId } from '../song/songOrigin';
import { selectExportTracks, type ExportSelection } from './selectExportTracks';

export interface ExportPlan extends ExportSelection {
  privateCount: number;
}

/**
 * Selects the tracks to export. Private songs are removed first, because they exist only in Instep.
 * `includesAllSongs` keeps the other tracks even where they drift off their segments.
 * `includesDeviceSongs` keeps the user's own files, for a playlist file, which reaches no service.
 */
export function planExport(
  playlist: PublicPlaylist,
  { includesAllSongs = false, includesDeviceSongs = false } = {},
): ExportPlan {
  const tracks = sortByFirstStart(playlist).filter(
    track =>
      !track.isPrivate || (includesDeviceSongs && isDeviceSongId(track.songId)),
  );
  return {
    ...selectExportTracks({
      tracks,
      segments: includesAllSongs ? null : getSegments(playlist),
    }),
    privateCount: playlist.tracks.length - tracks.length,
  };
}

/** A track that several segments share can start later than its position implies. */
function sortByFirstStart(playlist: PublicPlaylist): Track[] {
  const startSBySongId = new Map(
    listTrackSpans(playlist, playlist.tracks)
      .filter(({ resumeS }) => resumeS === 0)
      .map(({ item, startS }) => [item?.track.songId, startS]),
  );
  const getStartS = ({ songId }: Track): number =>
    startSBySongId.get(songId) ?? playlist.totalS;
  return [...playlist.tracks].sort(
    (first, second) => getStartS(first) - getStartS(second),
  );
}
