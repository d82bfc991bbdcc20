import { createUuid } from '../domain/createUuid';
import {
  createGenerateRequest,
  createReviseRequest,
} from '../domain/playlist/generationRequests';
import { removeTracks, setSegmentBpm } from '../domain/playlist/playlistEdits';
import { ApiError } from '../model/errors';
import type { PlaylistChange } from '../model/generation';
import {
  playlistSchema,
  type Playlist,
  type PlaylistTarget,
} from '../model/playlist';
import type { Tuning } from '../model/tuning';
import type { GenerationApi } from '../services/api/GenerationApi';
import type { DraftStore } from './draftStore';
import type { ShelfStore } from './sync/shelfStore';

interface Revision {
  /** The playlist with its local changes, which are stored only if the request succeeds. */
  playlist: Playlist;
  change: PlaylistChange;
}

/** Generates and edits playlists, whether a playlist is the draft or on the Shelf. */
export class PlaylistEditor {
  /** By playlist id, the songs that the user removed or swapped out, so that they do not return. */
  private readonly excludedSongIds = new Map<string, string[]>();

  constructor(
    private readonly api: GenerationApi,
    private readonly draft: DraftStore,
    private readonly shelf: ShelfStore,
  ) {}

  /** Replaces the draft with a new playlist, and returns its id. */
  async generateDraft(
    request: PlaylistTarget & Pick<Playlist, 'title' | 'tuning'>,
    signal?: AbortSignal,
  ): Promise<string> {
    const response = await this.api.generatePlaylist(
      createGenerateRequest(request, request.tuning, createRandomSeed()),
      signal,
    );
    const playlist = playlistSchema.parse({
      ...request,
      ...response,
      id: createUuid(),
      updatedAt: new Date().toISOString(),
    });
    this.draft.getState().setPlaylist(playlist);
    return playlist.id;
  }

  /** Moves the draft to the Shelf, if `playlistId` is the draft. Returns false when the storage is full. */
  savePlaylist(playlistId: string): boolean {
    const { playlist, setPlaylist } = this.draft.getState();
    if (playlist?.id !== playlistId) {
      return true;
    }
    const isSaved = this.shelf.getState().savePlaylist(playlist);
    if (isSaved) {
      setPlaylist(null);
    }
    return isSaved;
  }

  getPlaylist(playlistId: string): Playlist {
    const draftPlaylist = this.draft.getState().playlist;
    const playlist =
      draftPlaylist?.id === playlistId
        ? draftPlaylist
        : this.shelf.getState().playlists[playlistId];
    if (!playlist) {
      throw new ApiError('not_found', 'This playlist was deleted.');
    }
    return playlist;
  }

  /** Returns false when the storage is full or the playlist was deleted. */
  updatePlaylist(playlistId: string, changes: Partial<Playlist>): boolean {
    const { playlist, editPlaylist } = this.draft.getState();
    if (playlist?.id !== playlistId) {
      return this.shelf
        .getState()
        .updatePlaylist(playlistId, savedPlaylist => ({
          ...savedPlaylist,
          ...changes,
        }));
    }
    editPlaylist({ ...playlist, ...changes });
    return true;
  }

  /** Returns a function that restores the songs and the tuning that the playlist has now. */
  createUndo(playlistId: string): () => void {
    const {
      tracks,
      totalS,
      segments,
      tuning,
      appliedToleranceBpm,
      shortfallS,
      blockedSongCount,
    } = this.getPlaylist(playlistId);
    return () =>
      this.updatePlaylist(playlistId, {
        tracks,
        totalS,
        segments,
        tuning,
        appliedToleranceBpm,
        shortfallS,
        blockedSongCount,
      });
  }

  /** Works offline. */
  removeSong(playlistId: string, songId: string): boolean {
    const { tracks, totalS } = removeTracks(this.getPlaylist(playlistId), [
      songId,
    ]);
    this.excludeSongs(playlistId, [songId]);
    return this.updatePlaylist(playlistId, { tracks, totalS });
  }

  async regenerateTracks(
    playlistId: string,
    tuning: Tuning,
    signal?: AbortSignal,
  ): Promise<void> {
    const playlist = this.getPlaylist(playlistId);
    const response = await this.api.generatePlaylist(
      createGenerateRequest(playlist, tuning, createRandomSeed()),
      signal,
    );
    this.updatePlaylist(playlistId, {
      ...response,
      segments: playlist.segments,
      tuning,
    });
  }

  /** Adds songs until the playlist and each of its segments are long enough. */
  fillPlaylist(playlistId: string): Promise<void> {
    return this.replaceSongs(playlistId, []);
  }

  async replaceSongs(playlistId: string, songIds: string[]): Promise<void> {
    this.excludeSongs(playlistId, songIds);
    // A fill appends, which would move the tracks of a shape off their part of the curve.
    if (this.getPlaylist(playlistId).shape) {
      for (const songId of songIds) {
        await this.reviseTrack(playlistId, songId, 'swap');
      }
    }
    await this.revisePlaylist(playlistId, playlist => ({
      playlist: removeTracks(playlist, songIds),
      change: { type: 'fill' },
    }));
  }

  changeSegmentBpm(
    playlistId: string,
    segmentRefs: number[],
    bpm: number,
  ): Promise<void> {
    return this.revisePlaylist(playlistId, playlist => ({
      playlist: setSegmentBpm(playlist, segmentRefs, bpm),
      change: { type: 'fill' },
    }));
  }

  async reviseTrack(
    playlistId: string,
    songId: string,
    type: 'swap' | 'moreLikeThis',
  ): Promise<void> {
    await this.revisePlaylist(playlistId, playlist => {
      const position = playlist.tracks.findIndex(
        track => track.songId === songId,
      );
      if (position === -1) {
        throw new ApiError(
          'not_found',
          'That song is no longer in the playlist.',
        );
      }
      return { playlist, change: { type, position } };
    });
    if (type === 'swap') {
      this.excludeSongs(playlistId, [songId]);
    }
  }

  private async revisePlaylist(
    playlistId: string,
    createRevision: (playlist: Playlist) => Revision,
  ): Promise<void> {
    const basePlaylist = this.getPlaylist(playlistId);
    const { playlist, change } = createRevision(basePlaylist);
    const response = await this.api.revisePlaylist(
      createReviseRequest(
        playlist,
        change,
        createRandomSeed(),
        this.excludedSongIds.get(playlistId),
      ),
    );

    // The response would overwrite an edit that was made while the request was in flight.
    if (
      getTrackOrder(this.getPlaylist(playlistId)) !==
      getTrackOrder(basePlaylist)
    ) {
      await this.revisePlaylist(playlistId, createRevision);
      return;
    }
    // Only a fill shows that the catalogue has run out. Any other shortfall comes from removed tracks.
    const { shortfallS, blockedSongCount } =
      change.type === 'fill' ? response : playlist;
    this.updatePlaylist(playlistId, {
      ...response,
      segments: playlist.segments,
      shortfallS,
      blockedSongCount,
      appliedToleranceBpm: Math.max(
        response.appliedToleranceBpm,
        playlist.appliedToleranceBpm ?? 0,
      ),
    });
  }

  private excludeSongs(playlistId: string, songIds: string[]): void {
    this.excludedSongIds.set(playlistId, [
      ...(this.excludedSongIds.get(playlistId) ?? []),
      ...songIds,
    ]);
  }
}

function getTrackOrder({ tracks }: Playlist): string {
  return tracks.map(({ songId }) => songId).join();
}

function createRandomSeed(): number {
  return Math.floor(Math.random() * 2 ** 31);
}
