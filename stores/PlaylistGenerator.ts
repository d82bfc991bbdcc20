import {
  diagnoseShortage,
  type ShortageDiagnosis,
} from '../domain/playlist/diagnoseShortage';
import {
  createGenerateRequest,
  createReviseRequest,
  type RequestOptions,
} from '../domain/playlist/generationRequests';
import { getShortfallS } from '../domain/playlist/trackLayout';
import { NO_TASTE, type PlaylistChange } from '../model/generation';
import type { Playlist } from '../model/playlist';
import type { GenerationApi } from '../services/api/GenerationApi';
import type { TasteStore } from './taste/tasteStore';

/** Sends the generation request for a playlist, and returns the playlist with the response applied. */
export class PlaylistGenerator {
  constructor(
    readonly api: GenerationApi,
    private readonly taste: TasteStore,
  ) {}

  /** Also records the new songs as recent, so that the next playlist has others. */
  async generateTracks(
    playlist: Playlist,
    signal?: AbortSignal,
  ): Promise<Playlist> {
    const response = await this.api.generatePlaylist(
      createGenerateRequest(playlist, this.createRequestOptions()),
      signal,
    );
    const missingArtists = response.missingArtists.map(
      ({ id, name, nearMisses }) => ({
        id,
        name,
        nearMissSongIds: nearMisses.map(({ song }) => song.id),
      }),
    );
    const result = { ...playlist, ...response, missingArtists };
    if (result.tracks.length > 0) {
      this.taste.getState().rememberPlaylist(result);
    }
    return result;
  }

  async reviseTracks(
    playlist: Playlist,
    change: PlaylistChange,
    signal?: AbortSignal,
  ): Promise<Playlist> {
    const response = await this.api.revisePlaylist(
      createReviseRequest(playlist, change, this.createRequestOptions()),
      signal,
    );
    // Other changes do not lengthen a playlist that the user shortened, so their shortfall is no shortage.
    const isFilled =
      change.type === 'fill' || getShortfallS(playlist, playlist.tracks) === 0;
    const { shortfallS, blockedSongCount } = isFilled ? response : playlist;
    return {
      ...playlist,
      tracks: response.tracks,
      totalS: response.totalS,
      shortfallS,
      blockedSongCount,
      appliedToleranceBpm: Math.max(
        response.appliedToleranceBpm,
        playlist.appliedToleranceBpm ?? 0,
      ),
    };
  }

  /** Sends trial fills, and stores none of their songs. */
  diagnoseShortage(
    playlist: Playlist,
    signal?: AbortSignal,
  ): Promise<ShortageDiagnosis | null> {
    return diagnoseShortage(playlist, (trialPlaylist, { ignoresBlocks }) => {
      const request = createReviseRequest(
        trialPlaylist,
        { type: 'fill' },
        this.createRequestOptions(),
      );
      return this.api.revisePlaylist(
        ignoresBlocks ? { ...request, taste: NO_TASTE } : request,
        signal,
      );
    });
  }

  private createRequestOptions(): RequestOptions {
    return {
      userTaste: this.taste.getState(),
      locale: Intl.DateTimeFormat().resolvedOptions().locale,
      randomSeed: Math.floor(Math.random() * 2 ** 31),
    };
  }
}
