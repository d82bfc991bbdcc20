import type { ApiClient } from './ApiClient';
import { createHttpAuthApi, type AuthApi } from './AuthApi';
import { createHttpBpmApi, type BpmApi } from './BpmApi';
import { createHttpCatalogApi, type CatalogApi } from './CatalogApi';
import { createHttpGenerationApi, type GenerationApi } from './GenerationApi';
import type { HttpTransport } from './HttpTransport';
import { createHttpShareApi, type ShareApi } from './ShareApi';
import { createHttpSyncApi, type SyncApi } from './SyncApi';
import { createHttpTasteApi, type TasteApi } from './TasteApi';
import { createHttpUploadApi, type UploadApi } from './UploadApi';

export class HttpApiClient implements ApiClient {
  readonly auth: AuthApi;
  readonly bpm: BpmApi;
  readonly catalog: CatalogApi;
  readonly generation: GenerationApi;
  readonly share: ShareApi;
  readonly sync: SyncApi;
  readonly taste: TasteApi;
  readonly uploads: UploadApi;
  readonly serverUrl: string;

  constructor(transport: HttpTransport) {
    this.auth = createHttpAuthApi(transport);
    this.bpm = createHttpBpmApi(transport);
    this.catalog = createHttpCatalogApi(transport);
    this.generation = createHttpGenerationApi(transport);
    this.share = createHttpShareApi(transport);
    this.sync = createHttpSyncApi(transport);
    this.taste = createHttpTasteApi(transport);
    this.uploads = createHttpUploadApi(transport);
    this.serverUrl = transport.serverUrl;
  }
}
