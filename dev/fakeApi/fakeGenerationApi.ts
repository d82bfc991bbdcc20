import { countFittingSongs } from '../../domain/playlist/countFittingSongs';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { revisePlaylist } from '../../domain/playlist/revisePlaylist';
import type { SongSource } from '../../domain/playlist/SongSource';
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
  return {
    async generatePlaylist(request) {
      backend.beginRequest();
      return generatePlaylist(
        source,
        parseRequest(generateRequestSchema, request),
      );
    },
    async revisePlaylist(request) {
      backend.beginRequest();
      return revisePlaylist(source, parseRequest(reviseRequestSchema, request));
    },
    async countFittingSongs(request) {
      backend.beginRequest();
      return countFittingSongs(
        source,
        parseRequest(songCountRequestSchema, request),
      );
    },
  };
}
