import { NO_TASTE, type GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import type { TrackReason } from '../../model/track';
import { deriveSongIdentity } from '../song/deriveSongIdentity';
import type { ArtistAffinities } from './ArtistAffinities';
import { getTasteWeight, type Reference } from './findReferences';
import { scoreSongSimilarity } from './songScores';

const LIKED_ARTIST_SCORE = 0.4;

/** How well a song suits the listener. Each score is from 0 to 1. */
export class ListenerFit {
  private readonly likedArtistIds: Set<string>;
  private readonly likedSongIds: Set<string>;
  private readonly tasteWeight: number;

  constructor(
    private readonly request: GenerateRequest,
    private readonly seedSongs: Song[],
    private readonly affinities: ArtistAffinities,
  ) {
    const { likedArtistIds, likedSongIds } = request.taste ?? NO_TASTE;
    this.likedArtistIds = new Set(likedArtistIds);
    this.likedSongIds = new Set(likedSongIds);
    this.tasteWeight = getTasteWeight(request, seedSongs);
  }

  /** Among many liked artists, those near this playlist's references score highest. */
  scoreArtist({ artistIds }: Song): number {
    const similarity =
      this.affinities.similarArtists.get(artistIds[0])?.similarity ?? 0;
    const isLiked = artistIds.some(id => this.likedArtistIds.has(id));
    return Math.min(
      similarity + (isLiked ? LIKED_ARTIST_SCORE * this.tasteWeight : 0),
      1,
    );
  }

  scoreLikedSong(song: Song): number {
    return this.likedSongIds.has(song.id) ? this.tasteWeight : 0;
  }

  /** Returns the similarity to the nearest seed, so that unlike seeds each attract their own songs. */
  scoreSeedSimilarity(song: Song): number | null {
    return this.seedSongs.length === 0
      ? null
      : Math.max(
          ...this.seedSongs.map(seed => scoreSongSimilarity(song, seed)),
        );
  }

  /** Returns undefined for an artist outside the playlist's styles. */
  getChartScore(song: Song): number | undefined {
    return this.affinities.chartScores.get(song.artistIds[0]);
  }

  isInStyle(song: Song): boolean {
    return song.isPrivate || this.getChartScore(song) !== undefined;
  }

  /** Returns the group that takes turns with the others: the song's reference, or its genre in an untuned playlist. */
  getStyle(song: Song): string | undefined {
    const isUntuned =
      this.affinities.similarArtists.size === 0 &&
      this.seedSongs.length === 0 &&
      this.request.tuning.genres.length === 0;
    return isUntuned
      ? (song.genres[0] ?? '')
      : this.getReference(song)?.artistId;
  }

  /** Returns the most direct link between `song` and the listener, or null when there is none. */
  getReason(song: Song): TrackReason | null {
    if (this.likedSongIds.has(song.id)) {
      return { type: 'likedSong', name: null };
    }
    const favoured = this.request.tuning.artists.find(({ id }) =>
      song.artistIds.includes(id),
    );
    if (favoured) {
      return { type: 'favouredArtist', name: getArtistName(song, favoured.id) };
    }
    const likedId = song.artistIds.find(id => this.likedArtistIds.has(id));
    if (likedId) {
      return { type: 'likedArtist', name: getArtistName(song, likedId) };
    }
    const reference = this.getReference(song);
    if (!reference) {
      return null;
    }
    return reference.seedTitle === null
      ? { type: 'similarArtist', name: reference.name }
      : { type: 'seedSong', name: reference.seedTitle };
  }

  /** Returns the reference that the song's artist is most similar to. */
  private getReference(song: Song): Reference | undefined {
    return this.affinities.similarArtists.get(song.artistIds[0])?.reference;
  }
}

/** Returns the name under which `song` credits `artistId`, or the whole credit if the name has a comma. */
function getArtistName({ title, artist }: Song, artistId: string): string {
  const { artists } = deriveSongIdentity({
    title,
    artist: artist.replace(/, /g, ';'),
  });
  return artists.find(({ id }) => id === artistId)?.name ?? artist;
}
