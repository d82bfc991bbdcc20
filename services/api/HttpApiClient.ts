import type { ApiClient } from './ApiClient';
import { createHttpAuthApi, type AuthApi } from './AuthApi';
import { createHttpCatalogApi, type CatalogApi } from './CatalogApi';
import { createHttpGenerationApi, type GenerationApi } from './GenerationApi';
import type { HttpTransport } from './HttpTransport';

export class HttpApiClient implements ApiClient {
  readonly auth: AuthApi;
  readonly catalog: CatalogApi;
  readonly generation: GenerationApi;
  readonly serverUrl: string;

  constructor(transport: HttpTransport) {
    this.auth = createHttpAuthApi(transport);
    this.catalog = createHttpCatalogApi(transport);
    this.generation = createHttpGenerationApi(transport);
    this.serverUrl = transport.serverUrl;
  }
}
