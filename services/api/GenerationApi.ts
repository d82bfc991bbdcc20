import {
  generateResponseSchema,
  songCountResponseSchema,
  type GenerateRequest,
  type GenerateResponse,
  type ReviseRequest,
  type SongCountRequest,
  type SongCountResponse,
} from '../../model/generation';
import type { HttpTransport } from './HttpTransport';

export interface GenerationApi {
  generatePlaylist(
    request: GenerateRequest,
    signal?: AbortSignal,
  ): Promise<GenerateResponse>;
  revisePlaylist(
    request: ReviseRequest,
    signal?: AbortSignal,
  ): Promise<GenerateResponse>;
  countFittingSongs(
    request: SongCountRequest,
    signal?: AbortSignal,
  ): Promise<SongCountResponse>;
}

export function createHttpGenerationApi(
  transport: HttpTransport,
): GenerationApi {
  return {
    generatePlaylist: (data, signal) =>
      transport.requestJson(generateResponseSchema, {
        method: 'POST',
        url: '/playlists/generate',
        data,
        signal,
      }),
    revisePlaylist: (data, signal) =>
      transport.requestJson(generateResponseSchema, {
        method: 'POST',
        url: '/playlists/revise',
        data,
        signal,
      }),
    countFittingSongs: (data, signal) =>
      transport.requestJson(songCountResponseSchema, {
        method: 'POST',
        url: '/playlists/song-count',
        data,
        signal,
      }),
  };
}
