import type { QueryClient } from '@tanstack/react-query';
import type { Song } from '../../model/song';
import type { AppServices } from '../../services/AppServices';
import { CATALOG_QUERY_KEY } from '../catalogQueryKey';
import { subscribeToAccountExit, type SessionStore } from '../sessionStore';
import { createAnalysisStore, type AnalysisStore } from './analysisStore';
import {
  createIdentificationStore,
  type IdentificationStore,
} from './identificationStore';
import {
  propagateCorrection,
  type PlaylistStores,
} from './propagateCorrection';
import {
  createUploadQueueStore,
  type UploadQueueStore,
} from './uploadQueueStore';

export interface BpmStores {
  identification: IdentificationStore;
  trackAnalysis: AnalysisStore;
  uploadQueue: UploadQueueStore;
  /** Refetches the list of uploads, and every other query whose result can contain one. */
  invalidateUploads(): Promise<void>;
  /** Updates every playlist that contains the corrected `song`. */
  applyCorrection(song: Song): void;
}

interface BpmDependencies extends PlaylistStores {
  queryClient: QueryClient;
  session: SessionStore;
}

export function createBpmStores(
  services: AppServices,
  { draft, player, queryClient, session, sync }: BpmDependencies,
): BpmStores {
  const identification = createIdentificationStore(services, player);
  const trackAnalysis = createAnalysisStore(services, {
    applyCorrection,
    invalidateUploads,
  });
  const uploadQueue = createUploadQueueStore(services, invalidateUploads);

  function invalidateUploads(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [CATALOG_QUERY_KEY] });
  }

  function applyCorrection(song: Song): void {
    propagateCorrection({ draft, player, sync }, song);
  }

  // One user's files and private songs must not reach the next user of the device.
  subscribeToAccountExit(session, () => {
    identification.getState().resetIdentification();
    trackAnalysis.getState().resetAnalysis();
    const { cancelQueue, dismissTrack, rejectedTracks } =
      uploadQueue.getState();
    cancelQueue();
    rejectedTracks.forEach(dismissTrack);
  });

  return {
    identification,
    trackAnalysis,
    uploadQueue,
    applyCorrection,
    invalidateUploads,
  };
}
