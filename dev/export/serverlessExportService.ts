import type { ExportService } from '../../services/ExportService';
import { createServerRequiredError } from '../fakeApi/FakeBackend';

function rejectRequest(): Promise<never> {
  return Promise.reject(createServerRequiredError());
}

/** Accompanies FakeApiClient: every call reports that streaming export needs the real server. */
export const serverlessExportService: ExportService = {
  listConnections: rejectRequest,
  startConnection: rejectRequest,
  redeemConnection: rejectRequest,
  removeConnection: rejectRequest,
  startJob: rejectRequest,
  getJob: rejectRequest,
  cancelJob: rejectRequest,
  getApplePreviews: rejectRequest,
};
