import type {
  ClientKind,
  FlowRedemption,
  FlowStart,
} from '../model/browserFlow';
import type {
  ApplePreview,
  Connection,
  ExportJob,
  ExportRequest,
} from '../model/export';
import type { StreamingService } from '../model/streamingService';

/** Streaming export through the backend, with or without an account. Every call rejects with an ApiError. */
export interface ExportService {
  /** Lists only the services that the server has credentials for. */
  listConnections(): Promise<Connection[]>;
  startConnection(
    service: StreamingService,
    client: ClientKind,
  ): Promise<FlowStart>;
  redeemConnection(
    service: StreamingService,
    redemption: FlowRedemption,
  ): Promise<void>;
  removeConnection(service: StreamingService): Promise<void>;
  /** Idempotent by `request.jobId`. Repeat the request to resume a failed job. */
  startJob(
    service: StreamingService,
    request: ExportRequest,
  ): Promise<ExportJob>;
  getJob(jobId: string): Promise<ExportJob>;
  cancelJob(jobId: string): Promise<ExportJob>;
  /** Omits the songs that have their own audio or that Apple Music lacks. */
  getApplePreviews(songIds: string[]): Promise<ApplePreview[]>;
}
