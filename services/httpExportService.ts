import { flowStartSchema } from '../model/browserFlow';
import {
  applePreviewsResponseSchema,
  connectionsResponseSchema,
  connectResponseSchema,
  exportJobSchema,
  GUEST_TOKEN_HEADER,
} from '../model/export';
import type { HttpTransport } from './api/HttpTransport';
import type { ExportService } from './ExportService';
import type { KeyValueStore } from './KeyValueStore';

const GUEST_TOKEN_KEY = 'exportGuestToken';

export function createHttpExportService(
  transport: HttpTransport,
  keyValueStore: KeyValueStore,
): ExportService {
  /** When a signed-in user sends the guest token, the server moves the guest's connections to the account. */
  function getGuestHeaders(): Record<string, string | undefined> {
    return { [GUEST_TOKEN_HEADER]: keyValueStore.getString(GUEST_TOKEN_KEY) };
  }

  return {
    async listConnections() {
      const { connections } = await transport.requestJson(
        connectionsResponseSchema,
        { url: '/export/connections', headers: getGuestHeaders() },
      );
      return connections;
    },

    startConnection: (service, client) =>
      transport.requestJson(flowStartSchema, {
        method: 'POST',
        url: `/export/connections/${service}/start`,
        data: { client },
      }),

    async redeemConnection(service, redemption) {
      const { guestToken } = await transport.requestJson(
        connectResponseSchema,
        {
          method: 'POST',
          url: `/export/connections/${service}/redeem`,
          headers: getGuestHeaders(),
          data: redemption,
        },
      );
      if (guestToken !== null) {
        keyValueStore.setString(GUEST_TOKEN_KEY, guestToken);
      }
    },

    removeConnection: service =>
      transport.sendRequest({
        method: 'DELETE',
        url: `/export/connections/${service}`,
        headers: getGuestHeaders(),
      }),

    startJob: (service, request) =>
      transport.requestJson(exportJobSchema, {
        method: 'POST',
        url: `/export/${service}`,
        headers: getGuestHeaders(),
        data: request,
      }),

    getJob: jobId =>
      transport.requestJson(exportJobSchema, {
        url: `/export/jobs/${jobId}`,
        headers: getGuestHeaders(),
      }),

    cancelJob: jobId =>
      transport.requestJson(exportJobSchema, {
        method: 'DELETE',
        url: `/export/jobs/${jobId}`,
        headers: getGuestHeaders(),
      }),

    async getApplePreviews(songIds) {
      const { previews } = await transport.requestJson(
        applePreviewsResponseSchema,
        { url: '/songs/apple-previews', params: { ids: songIds.join(',') } },
      );
      return previews;
    },
  };
}
