import type { SongQuery } from '../../../domain/export/createSongQuery';
import type { RemoteSong } from '../../../domain/export/selectMatch';
import type { ApplePreview } from '../../../model/export';
import type { StreamingService } from '../../../model/streamingService';
import type { AuthorizationRequest } from '../../auth/AuthorizationRequest';

export interface Credentials {
  accessToken: string;
  refreshToken: string | null;
  /** The Apple Music storefront. Song ids differ between storefronts. */
  region: string | null;
}

export interface AuthorizationChecks {
  expectedState: string;
  pkceCodeVerifier?: string;
}

export interface RemotePlaylist {
  id: string;
  url: string;
}

export interface PlaylistDetails {
  title: string;
  description: string;
}

export interface RemoteCatalog {
  /** Matches are shared only between catalogues with the same scope. */
  cacheScope: string;
  /** How long the service's terms allow an id to be kept. */
  cacheLifetimeS: number;
  /** Returns the songs of each ISRC. Absent where the service has no such lookup. */
  findByIsrcs?(isrcs: string[]): Promise<Map<string, RemoteSong[]>>;
  searchSongs(query: SongQuery): Promise<RemoteSong[]>;
}

export interface RemoteLibrary {
  /** Creates a private, empty playlist. */
  createPlaylist(details: PlaylistDetails): Promise<RemotePlaylist>;
  /** Returns the user's playlist whose description contains `marker`. */
  findPlaylist(marker: string): Promise<RemotePlaylist | null>;
  /** Appends the songs in order. */
  addSongs(playlistId: string, songIds: string[]): Promise<void>;
  countSongs(playlistId: string): Promise<number>;
  /** Absent where the service's API cannot delete a playlist. */
  deletePlaylist?(playlistId: string): Promise<void>;
}

export type PreviewMedia = Omit<ApplePreview, 'songId'>;

/** A catalogue that needs no user, and whose previews the service's terms let the app play. */
export interface PreviewCatalog extends RemoteCatalog {
  getMedia(songIds: string[]): Promise<Map<string, PreviewMedia>>;
}

export type RequestKind = 'search' | 'write';

export interface DailyQuota {
  /** The number of requests that all users together can send in a day. */
  requestLimits: Record<RequestKind, number>;
  unitLimit: number;
  /** The quota resets at midnight in this IANA time zone. */
  timeZone: string;
  estimateUnits(songCount: number): number;
}

/** One streaming service. A call that fails rejects with a ProviderError. */
export interface ExportProvider {
  service: StreamingService;
  maxSongsPerWrite: number;
  /** The time after which a read is assumed to reflect a write. */
  writeVisibilityDelayS: number;
  dailyQuota?: DailyQuota;
  previewCatalog?: PreviewCatalog;
  /** Present where the user authorizes on a page that this server hosts. */
  musicKit?: {
    scriptUrl: string;
    createPageToken(origin: string): Promise<string>;
  };
  createAuthorizationRequest(
    redirectUri: string,
    state: string,
  ): Promise<AuthorizationRequest<AuthorizationChecks>>;
  exchangeGrant(
    callbackUrl: URL,
    checks: AuthorizationChecks,
  ): Promise<Credentials>;
  /** Absent where the service has no refresh token. */
  refreshCredentials?(credentials: Credentials): Promise<Credentials>;
  /** Absent where the service has no revocation endpoint. */
  revokeCredentials?(credentials: Credentials): Promise<void>;
  openCatalog(credentials: Credentials): RemoteCatalog;
  openLibrary(credentials: Credentials): RemoteLibrary;
}
