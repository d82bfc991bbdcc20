import type { PublicPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import {
  findWindowTimeS,
  groupWindowsBySegment,
} from '../playlist/segmentWindows';
import { getSegments } from '../playlist/TempoTarget';
import { getTotalS, groupTracksBySegment } from '../playlist/trackLayout';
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
  const windowGroups = groupWindowsBySegment(playlist);
  const startSByTrack = new Map(
    groupTracksBySegment(playlist.tracks, windowGroups.length).flatMap(
      (tracks, segmentRef) =>
        tracks.map((track, index) => [
          track,
          findWindowTimeS(
            windowGroups[segmentRef],
            getTotalS(tracks.slice(0, index)),
          ),
        ]),
    ),
  );
  const getStartS = (track: Track): number =>
    startSByTrack.get(track) ?? playlist.totalS;
  return [...playlist.tracks].sort(
    (first, second) => getStartS(first) - getStartS(second),
  );
}
