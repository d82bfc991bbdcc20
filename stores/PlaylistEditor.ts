import { createUuid } from '../domain/createUuid';
import {
  removeRestrictions,
  type Restriction,
} from '../domain/playlist/diagnoseShortage';
import type { PlaylistEdit } from '../domain/playlist/PlaylistEdit';
import {
  hasSameLayout,
  setSegmentMusic,
} from '../domain/playlist/playlistEdits';
import { recordRemovedSongs } from '../domain/playlist/removeSongs';
import { revertEdit } from '../domain/playlist/revertEdit';
import { listSharedSegmentRefs } from '../domain/playlist/segmentWindows';
import { getSegments } from '../domain/playlist/TempoTarget';
import { ApiError } from '../model/errors';
import {
  playlistSchema,
  type Playlist,
  type PlaylistTarget,
} from '../model/playlist';
import type { SegmentMusic } from '../model/segment';
import type { Tuning } from '../model/tuning';
import type { DraftStore } from './draftStore';
import type { PlaylistGenerator } from './PlaylistGenerator';
import type { ShelfStore } from './sync/shelfStore';
import { StorageFullError } from './sync/StorageFullError';

export type DraftRequest = PlaylistTarget & Pick<Playlist, 'title' | 'tuning'>;

export interface DraftResult {
  playlistId: string;
  /** The previous draft, if it had edits. */
  discardedDraft: Playlist | null;
}

/** The fields that an edit stores after a request. A rename during the request therefore stays. */
const requestedFieldsSchema = playlistSchema.pick({
  tracks: true,
  totalS: true,
  segments: true,
  tuning: true,
  appliedToleranceBpm: true,
  shortfallS: true,
  blockedSongCount: true,
  missingArtists: true,
  removedSongIds: true,
});

/**
 * Generates and edits playlists, whether a playlist is the draft or on the Shelf.
 * An edit either returns what it stored, or throws an ApiError and stores nothing.
 */
export class PlaylistEditor {
  constructor(
    private readonly generator: PlaylistGenerator,
    private readonly draft: DraftStore,
    private readonly shelf: ShelfStore,
  ) {}

  /** Replaces the draft with a new playlist. */
  async generateDraft(
    request: DraftRequest,
    signal?: AbortSignal,
  ): Promise<DraftResult> {
    const playlist = await this.generator.generateTracks(
      playlistSchema.parse({
        ...request,
        id: createUuid(),
        tracks: [],
        totalS: 0,
        updatedAt: new Date().toISOString(),
      }),
      signal,
    );
    const { playlist: previousDraft, isEdited } = this.draft.getState();
    this.draft.getState().setPlaylist(playlist);
    return {
      playlistId: playlist.id,
      discardedDraft: isEdited ? previousDraft : null,
    };
  }

  /** Moves the draft to the Shelf. Returns whether `playlistId` is on the Shelf afterwards. */
  savePlaylist(playlistId: string): boolean {
    const { playlist, setPlaylist } = this.draft.getState();
    if (playlist?.id !== playlistId) {
      return playlistId in this.shelf.getState().playlists;
    }
    const isSaved = this.shelf.getState().savePlaylist(playlist);
    if (isSaved) {
      setPlaylist(null);
    }
    return isSaved;
  }

  findPlaylist(playlistId: string): Playlist | undefined {
    const draftPlaylist = this.draft.getState().playlist;
    return draftPlaylist?.id === playlistId
      ? draftPlaylist
      : this.shelf.getState().playlists[playlistId];
  }

  getPlaylist(playlistId: string): Playlist {
    const playlist = this.findPlaylist(playlistId);
    if (!playlist) {
      throw new ApiError('not_found', 'This playlist was deleted.');
    }
    return playlist;
  }

  /** Returns false when the storage is full or the playlist was deleted. */
  renamePlaylist(playlistId: string, title: string): boolean {
    return this.storeEdit(playlistId, playlist => ({ ...playlist, title }));
  }

  /** Applies an edit that needs no connection. */
  editPlaylist(
    playlistId: string,
    applyEdit: (playlist: Playlist) => Playlist,
  ): PlaylistEdit {
    const before = this.getPlaylist(playlistId);
    if (!this.storeEdit(playlistId, applyEdit)) {
      throw new StorageFullError();
    }
    return { before, after: this.getPlaylist(playlistId) };
  }

  /** `edits` belong to one playlist, and are in the order in which they were made. */
  undoEdits(edits: PlaylistEdit[]): void {
    this.editPlaylist(edits[0].before.id, playlist =>
      edits.reduceRight((current, edit) => {
        const reverted = revertEdit(edit, current);
        if (!reverted) {
          throw new ApiError(
            'conflict',
            "Can't undo: those songs have changed again.",
          );
        }
        return reverted;
      }, playlist),
    );
  }

  regenerateTracks(
    playlistId: string,
    tuning: Tuning,
    signal?: AbortSignal,
  ): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, async playlist => {
      const result = await this.generator.generateTracks(
        { ...playlist, tuning },
        signal,
      );
      if (result.tracks.length === 0) {
        throw new ApiError(
          'not_found',
          'No songs fit this tuning. The playlist is unchanged.',
        );
      }
      return result;
    });
  }

  /** Adds songs until the playlist and each of its segments are long enough, and a shape is on its curve. */
  fillPlaylist(
    playlistId: string,
    liftedRestrictions: Restriction[] = [],
    signal?: AbortSignal,
  ): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, playlist =>
      this.generator.reviseTracks(
        removeRestrictions(playlist, liftedRestrictions),
        { type: 'fill' },
        signal,
      ),
    );
  }

  replaceSongs(playlistId: string, songIds: string[]): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, playlist =>
      this.generator.reviseTracks(recordRemovedSongs(playlist, songIds), {
        type: 'replace',
        songIds,
      }),
    );
  }

  swapSong(playlistId: string, songId: string): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, playlist =>
      this.generator.reviseTracks(recordRemovedSongs(playlist, [songId]), {
        type: 'swap',
        position: getPosition(playlist, songId),
      }),
    );
  }

  addSimilarSongs(playlistId: string, songId: string): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, playlist =>
      this.generator.reviseTracks(playlist, {
        type: 'moreLikeThis',
        position: getPosition(playlist, songId),
      }),
    );
  }

  changeSegmentMusic(
    playlistId: string,
    segmentRefs: number[],
    music: SegmentMusic,
  ): Promise<PlaylistEdit> {
    return this.requestEdit(playlistId, async playlist => {
      const result = await this.generator.reviseTracks(
        setSegmentMusic(playlist, segmentRefs, music),
        { type: 'fill' },
      );
      const usedRefs = listSharedSegmentRefs(
        getSegments(result) ?? [],
        result.tracks.flatMap(track => track.segmentRef ?? []),
      );
      if (!segmentRefs.every(segmentRef => usedRefs.includes(segmentRef))) {
        throw new ApiError(
          'not_found',
          `Too few songs fit ${music.bpm} BPM. The playlist is unchanged.`,
        );
      }
      // `missingArtists` holds only for the previous tempos.
      return { ...result, missingArtists: [] };
    });
  }

  private async requestEdit(
    playlistId: string,
    sendRequest: (playlist: Playlist) => Promise<Playlist>,
  ): Promise<PlaylistEdit> {
    const basePlaylist = this.getPlaylist(playlistId);
    const result = await sendRequest(basePlaylist);

    // The result would overwrite an edit that was made while the request was in flight.
    if (!hasSameLayout(this.getPlaylist(playlistId), basePlaylist)) {
      return this.requestEdit(playlistId, sendRequest);
    }
    return this.editPlaylist(playlistId, playlist => ({
      ...playlist,
      ...requestedFieldsSchema.parse(result),
    }));
  }

  private storeEdit(
    playlistId: string,
    applyEdit: (playlist: Playlist) => Playlist,
  ): boolean {
    const { playlist, editPlaylist } = this.draft.getState();
    if (playlist?.id !== playlistId) {
      return this.shelf.getState().updatePlaylist(playlistId, applyEdit);
    }
    editPlaylist(applyEdit(playlist));
    return true;
  }
}

function getPosition({ tracks }: Playlist, songId: string): number {
  const position = tracks.findIndex(track => track.songId === songId);
  if (position === -1) {
    throw new ApiError('not_found', 'That song is no longer in the playlist.');
  }
  return position;
}
