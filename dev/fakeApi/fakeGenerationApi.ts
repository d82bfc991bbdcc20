import { countFittingSongs } from '../../domain/playlist/countFittingSongs';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { revisePlaylist } from '../../domain/playlist/revisePlaylist';
import type { SongSource } from '../../domain/playlist/SongSource';
import { throwIfAborted } from '../../model/errors';
import {
  generateRequestSchema,
  reviseRequestSchema,
  songCountRequestSchema,
} from '../../model/generation';
import { parseRequest } from '../../model/parseRequest';
import type { GenerationApi } from '../../services/api/GenerationApi';
import type { FakeBackend } from './FakeBackend';

export function createFakeGenerationApi(
  backend: FakeBackend,
  source: SongSource,
): GenerationApi {
  async function handleRequest<Response>(
    createResponse: () => Promise<Response>,
    signal?: AbortSignal,
  ): Promise<Response> {
    backend.beginRequest();
    const response = await createResponse();
    throwIfAborted(signal);
    return response;
  }

  return {
    generatePlaylist: (request, signal) =>
      handleRequest(
        () =>
          generatePlaylist(
            source,
            parseRequest(generateRequestSchema, request),
          ),
        signal,
      ),
    revisePlaylist: (request, signal) =>
      handleRequest(
        () =>
          revisePlaylist(source, parseRequest(reviseRequestSchema, request)),
        signal,
      ),
    countFittingSongs: (request, signal) =>
      handleRequest(
        () =>
          countFittingSongs(
            source,
            parseRequest(songCountRequestSchema, request),
          ),
        signal,
      ),
  };
}
