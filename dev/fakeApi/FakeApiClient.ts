import type { Song } from '../../model/song';
import type { ApiClient } from '../../services/api/ApiClient';
import type { AuthApi } from '../../services/api/AuthApi';
import type { BpmApi } from '../../services/api/BpmApi';
import type { CatalogApi } from '../../services/api/CatalogApi';
import type { GenerationApi } from '../../services/api/GenerationApi';
import type { ShareApi } from '../../services/api/ShareApi';
import type { SyncApi } from '../../services/api/SyncApi';
import type { TasteApi } from '../../services/api/TasteApi';
import type { UploadApi } from '../../services/api/UploadApi';
import { createArtistGraph } from '../catalog/createArtistGraph';
import { DEV_SONGS } from '../catalog/devSongs';
import { createMemorySongSource } from './createMemorySongSource';
import { createFakeBpmApi, createFakeUploadApi } from './fakeAudioApis';
import { createFakeAuthApi } from './fakeAuthApi';
import { FakeBackend, type FakeBackendOptions } from './FakeBackend';
import { createFakeCatalogApi } from './fakeCatalogApi';
import { createFakeGenerationApi } from './fakeGenerationApi';
import { createFakeShareApi } from './fakeShareApi';
import { createFakeSyncApi } from './fakeSyncApi';
import { createFakeTasteApi } from './fakeTasteApi';

/** An in-process backend that runs the server's domain functions on the dev catalogue. */
export class FakeApiClient implements ApiClient {
  readonly serverUrl: string;
  readonly auth: AuthApi;
  readonly bpm: BpmApi;
  readonly catalog: CatalogApi;
  readonly generation: GenerationApi;
  readonly share: ShareApi;
  readonly sync: SyncApi;
  readonly taste: TasteApi;
  readonly uploads: UploadApi;

  constructor(options: FakeBackendOptions, songs: Song[] = DEV_SONGS) {
    const backend = new FakeBackend(options);
    const source = createMemorySongSource(songs, createArtistGraph(songs));
    this.serverUrl = options.serverUrl;
    this.auth = createFakeAuthApi(backend);
    this.bpm = createFakeBpmApi(backend);
    this.catalog = createFakeCatalogApi(backend, songs);
    this.generation = createFakeGenerationApi(backend, source);
    this.share = createFakeShareApi(backend, songs);
    this.sync = createFakeSyncApi(backend, songs);
    this.taste = createFakeTasteApi(backend, source, songs);
    this.uploads = createFakeUploadApi(backend);
  }
}
