import type { ApiClient } from './ApiClient';
import { createHttpAuthApi, type AuthApi } from './AuthApi';
import { createHttpCatalogApi, type CatalogApi } from './CatalogApi';
import { createHttpGenerationApi, type GenerationApi } from './GenerationApi';
import type { HttpTransport } from './HttpTransport';
import { createHttpShareApi, type ShareApi } from './ShareApi';
import { createHttpSyncApi, type SyncApi } from './SyncApi';

export class HttpApiClient implements ApiClient {
  readonly auth: AuthApi;
  readonly catalog: CatalogApi;
  readonly generation: GenerationApi;
  readonly share: ShareApi;
  readonly sync: SyncApi;
  readonly serverUrl: string;

  constructor(transport: HttpTransport) {
    this.auth = createHttpAuthApi(transport);
    this.catalog = createHttpCatalogApi(transport);
    this.generation = createHttpGenerationApi(transport);
    this.share = createHttpShareApi(transport);
    this.sync = createHttpSyncApi(transport);
    this.serverUrl = transport.serverUrl;
  }
}
