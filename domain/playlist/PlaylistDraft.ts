import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { countValues } from '../math/countValues';

/** The number of other tracks between two by the same artist. */
export const ARTIST_SPACING = 3;

/** A track list under construction, with the counts that the rules and the ranking read. */
export class PlaylistDraft {
  readonly tracks: Track[] = [];
  private readonly songsByPosition: (Song | undefined)[] = [];
  private readonly workKeys = new Set<string>();
  private readonly trackCountByArtistId = new Map<string, number>();

  /** `songs` are those of `tracks`. A track whose song has left the catalogue constrains nothing. */
  constructor(tracks: Track[], songs: Song[]) {
    const songsById = new Map(songs.map(song => [song.id, song]));
    tracks.forEach((track, position) =>
      this.insertTrack(position, track, songsById.get(track.songId)),
    );
  }

  insertTrack(position: number, track: Track, song: Song | undefined): void {
    this.tracks.splice(position, 0, track);
    this.songsByPosition.splice(position, 0, song);
    if (song) {
      this.workKeys.add(song.workKey);
      countValues(song.artistIds, this.trackCountByArtistId);
    }
  }

  listSongs(): Song[] {
    return this.songsByPosition.filter(song => song !== undefined);
  }

  hasVersionOf(song: Song): boolean {
    return this.workKeys.has(song.workKey);
  }

  /** Returns the artists that a track inserted at `position` must not credit. */
  getNearbyArtistIds(position: number): Set<string> {
    const start = Math.max(position - ARTIST_SPACING, 0);
    return new Set(
      this.songsByPosition
        .slice(start, position + ARTIST_SPACING)
        .flatMap(song => song?.artistIds ?? []),
    );
  }

  /** Returns the songs of the last `count` tracks before `position`. */
  getEarlierSongs(position: number, count: number): Song[] {
    return this.songsByPosition
      .slice(Math.max(position - count, 0), position)
      .filter(song => song !== undefined);
  }

  countArtistTracks(artistId: string): number {
    return this.trackCountByArtistId.get(artistId) ?? 0;
  }
}
