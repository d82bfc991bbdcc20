import type { AuthApi } from './AuthApi';
import type { BpmApi } from './BpmApi';
import type { CatalogApi } from './CatalogApi';
import type { GenerationApi } from './GenerationApi';
import type { ShareApi } from './ShareApi';
import type { SyncApi } from './SyncApi';
import type { TasteApi } from './TasteApi';
import type { UploadApi } from './UploadApi';

/** The backend. Every call rejects with an ApiError when it fails. */
export interface ApiClient {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  auth: AuthApi;
  bpm: BpmApi;
  catalog: CatalogApi;
  generation: GenerationApi;
  share: ShareApi;
  sync: SyncApi;
  taste: TasteApi;
  uploads: UploadApi;
}
