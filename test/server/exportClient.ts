import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { FakeCatalog } from '../../dev/export/FakeCatalog';
import { createFakeId, issueToken } from '../../dev/export/FakeService';
import type { FakeStreaming } from '../../dev/export/startFakeStreaming';
import type { Session } from '../../model/auth';
import type { ExportTrack } from '../../model/export';
import type { StreamingService } from '../../model/streamingService';
import { HttpTransport } from '../../services/api/HttpTransport';
import { parseRedirectUrl } from '../../services/AuthBrowser';
import { createHttpExportService } from '../../services/httpExportService';
import { MemoryStore } from '../fakes/MemoryStore';
import { MemoryTokenStore } from '../fakes/MemoryTokenStore';

const POLLING_INTERVAL_MS = 40;

/** The app's ExportService, plus the steps that a user takes in the browser. Without `session`, a guest. */
export async function createExportClient(
  serverUrl: string,
  streaming: FakeStreaming,
  session?: Session,
) {
  const transport = new HttpTransport(serverUrl, new MemoryTokenStore());
  const keyValueStore = new MemoryStore();
  const exportService = createHttpExportService(transport, keyValueStore);
  if (session) {
    await transport.tokenManager.startSession(session);
  }

  /** Returns the URL that the browser is sent back to. */
  async function submitConsentPage(
    service: StreamingService,
    authorizationUrl: string,
    decision: 'Allow' | 'Deny' = 'Allow',
  ): Promise<string> {
    if (service === 'appleMusic') {
      const response = await fetch(authorizationUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          state: new URL(authorizationUrl).hash.slice(1),
          musicUserToken:
            decision === 'Allow'
              ? issueToken(streaming.services.appleMusic.accessTokens)
              : 'invalid',
        }),
      });
      return ((await response.json()) as { redirectUrl: string }).redirectUrl;
    }
    const page = await (await fetch(authorizationUrl)).text();
    const [, href] = new RegExp(`href="([^"]+)">${decision}`).exec(page)!;
    const response = await fetch(href.replaceAll('&amp;', '&'), {
      redirect: 'manual',
    });
    return response.headers.get('location')!;
  }

  async function authorizeService(service: StreamingService) {
    const { authorizationUrl, verifier } = await exportService.startConnection(
      service,
      'web',
    );
    return parseRedirectUrl(
      await submitConsentPage(service, authorizationUrl),
      verifier,
    );
  }

  async function waitForJob(jobId: string) {
    let job = await exportService.getJob(jobId);
    while (job.status === 'running') {
      await setTimeout(job.retryAfterS ? 500 : POLLING_INTERVAL_MS);
      job = await exportService.getJob(jobId);
    }
    return job;
  }

  return {
    ...exportService,
    keyValueStore,
    transport,
    submitConsentPage,
    authorizeService,
    waitForJob,
    async connectService(service: StreamingService) {
      await exportService.redeemConnection(
        service,
        await authorizeService(service),
      );
    },
    async exportTracks(service: StreamingService, tracks: ExportTrack[]) {
      const job = await exportService.startJob(
        service,
        createExportRequest(tracks),
      );
      return waitForJob(job.id);
    },
  };
}

export function createExportRequest(tracks: ExportTrack[]) {
  return {
    jobId: randomUUID(),
    title: 'Tuesday tempo',
    description: '160 BPM.',
    tracks,
  };
}

/** Returns a track with a unique title, which no fake service has. */
export function createExportTrack(
  overrides: Partial<ExportTrack> = {},
): ExportTrack {
  return {
    songId: randomUUID(),
    title: createFakeId(),
    artist: 'Harbour Lines',
    isrc: null,
    durationS: 200,
    isPrivate: false,
    ...overrides,
  };
}

/** Adds new songs to `catalog` and returns their tracks. The remote id of each song is its title. */
export function addAvailableTracks(catalog: FakeCatalog, trackCount: number) {
  const tracks = Array.from({ length: trackCount }, () => createExportTrack());
  catalog.addSongs(
    tracks.map(track => ({
      ...track,
      id: track.title,
      artists: [track.artist],
    })),
  );
  return tracks;
}

export function listRemoteIds(tracks: ExportTrack[]) {
  return tracks.map(({ title }) => title);
}
