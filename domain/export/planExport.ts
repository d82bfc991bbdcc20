import type { PublicPlaylist } from '../../model/playlist';
import { selectExportTracks, type ExportSelection } from './selectExportTracks';

export interface ExportPlan extends ExportSelection {
  privateCount: number;
}

/**
 * Selects the tracks to export. Private songs are removed first, because they exist only in Instep.
 * `includesAllSongs` keeps the other tracks even where they drift off their segments.
 */
export function planExport(
  { tracks, segments }: Pick<PublicPlaylist, 'tracks' | 'segments'>,
  { includesAllSongs = false } = {},
): ExportPlan {
  const publicTracks = tracks.filter(track => !track.isPrivate);
  return {
    ...selectExportTracks({
      tracks: publicTracks,
      segments: includesAllSongs ? null : segments,
    }),
    privateCount: tracks.length - publicTracks.length,
  };
}
