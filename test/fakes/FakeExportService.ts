import { ApiError, createNetworkError } from '../../model/errors';
import type {
  ApplePreview,
  Connection,
  ExportJob,
  ExportRequest,
} from '../../model/export';
import {
  streamingServiceSchema,
  type StreamingService,
} from '../../model/streamingService';
import type { ExportService } from '../../services/ExportService';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

export const FAKE_PLAYLIST_URL = 'https://streaming.test/playlist/1';

export const REFUSED_RESULT: Partial<ExportJob> = {
  status: 'failed',
  failure: 'refused',
  addedCount: 0,
  url: null,
};

/** Completes each job at once with a link. Set `result` for another outcome, such as REFUSED_RESULT. */
export class FakeExportService implements ExportService {
  connections: Connection[] = streamingServiceSchema.options.map(service => ({
    service,
    status: 'not_connected',
  }));
  result: Partial<ExportJob> = {};
  applePreviews: ApplePreview[] = [];
  readonly requests: (ExportRequest & { service: StreamingService })[] = [];

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  setStatus(service: StreamingService, status: Connection['status']) {
    this.connections = this.connections.map(connection =>
      connection.service === service ? { service, status } : connection,
    );
  }

  async listConnections() {
    this.assertOnline();
    return this.connections;
  }

  async startConnection() {
    this.assertOnline();
    return {
      authorizationUrl: 'https://streaming.test/authorize',
      verifier: 'verifier',
    };
  }

  async redeemConnection(service: StreamingService) {
    this.assertOnline();
    this.setStatus(service, 'connected');
  }

  async removeConnection(service: StreamingService) {
    this.assertOnline();
    this.setStatus(service, 'not_connected');
  }

  async startJob(service: StreamingService, request: ExportRequest) {
    this.requests.push({ ...request, service });
    return this.getJob(request.jobId);
  }

  async getJob(jobId: string): Promise<ExportJob> {
    this.assertOnline();
    const request = this.requests.find(candidate => candidate.jobId === jobId);
    if (!request) {
      throw new ApiError('not_found', 'Not available');
    }
    return {
      id: jobId,
      service: request.service,
      status: 'completed',
      failure: null,
      retryAfterS: null,
      trackCount: request.tracks.length,
      searchedCount: request.tracks.length,
      addedCount: request.tracks.length,
      missingSongIds: [],
      url: FAKE_PLAYLIST_URL,
      ...this.result,
    };
  }

  async cancelJob(jobId: string) {
    this.assertOnline();
    this.result = { ...this.result, status: 'cancelled' };
    return this.getJob(jobId);
  }

  async getApplePreviews(songIds: string[]) {
    this.assertOnline();
    return this.applePreviews.filter(({ songId }) => songIds.includes(songId));
  }

  private assertOnline() {
    if (!this.networkMonitor.isOnline()) {
      throw createNetworkError();
    }
  }
}
