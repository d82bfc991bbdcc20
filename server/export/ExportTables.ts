import type { Generated, JSONColumnType } from 'kysely';
import type { LocalSong } from '../../domain/export/selectMatch';
import type { ExportFailure, ExportJob } from '../../model/export';
import type { StreamingService } from '../../model/streamingService';
import type { RemotePlaylist } from './providers/ExportProvider';

export interface JobTrack extends LocalSong {
  songId: string;
}

export interface JobProgress {
  /** One entry for each track searched so far. Null means that the service lacks it. */
  remoteSongIds: (string | null)[];
  playlist: RemotePlaylist | null;
  addedCount: number;
  /** True from just before a write is sent until its outcome is known. */
  isWriteUnconfirmed: boolean;
  /** The day for which the job has reserved quota. */
  quotaDay: string | null;
}

export interface ExportTables {
  /** A user, or a guest who has connected a service without an account. */
  exportOwners: {
    id: Generated<string>;
    userId: string | null;
    guestTokenHash: string | null;
    expiresAt: Date | null;
  };
  exportConnections: {
    ownerId: string;
    service: StreamingService;
    /** Null once the service has withdrawn the grant. */
    encryptedCredentials: string | null;
  };
  exportJobs: {
    id: string;
    ownerId: string;
    service: StreamingService;
    title: string;
    description: string;
    tracks: JSONColumnType<JobTrack[]>;
    status: Generated<ExportJob['status']>;
    failure: ExportFailure | null;
    progress: JSONColumnType<JobProgress>;
    /** The number of errors since the job last advanced. */
    errorCount: Generated<number>;
    /** No run sends a request before this time. */
    resumeAt: Generated<Date>;
    /** A fencing token: only the latest run can update the job. */
    runId: string | null;
    expiresAt: Date;
  };
  exportMatches: { key: string; remoteSongId: string | null; expiresAt: Date };
  /** A Retry-After header applies to every job of its service. */
  exportPauses: { service: StreamingService; expiresAt: Date };
  exportQuotas: { service: StreamingService; day: string; unitCount: number };
}
