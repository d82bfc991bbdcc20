import { NO_SONG_BEATS } from '../../model/beats';
import { MAX_UPLOAD_COUNT, UPLOAD_QUOTA_BYTES } from '../../model/upload';
import type { BpmApi } from '../../services/api/BpmApi';
import type { UploadApi } from '../../services/api/UploadApi';
import { createServerRequiredError, type FakeBackend } from './FakeBackend';

export function createFakeBpmApi(backend: FakeBackend): BpmApi {
  return {
    analyzeTrack: () => rejectRequest(backend),
    identifyClip: () => rejectRequest(backend),
    /** The dev songs are synthesized on an even grid, and none is measured. */
    async getBeats() {
      backend.beginRequest();
      return NO_SONG_BEATS;
    },
  };
}

export function createFakeUploadApi(backend: FakeBackend): UploadApi {
  return {
    async listUploads() {
      backend.beginAuthenticatedRequest();
      return {
        uploads: [],
        usedBytes: 0,
        quotaBytes: UPLOAD_QUOTA_BYTES,
        maxUploadCount: MAX_UPLOAD_COUNT,
      };
    },
    createUpload: () => rejectRequest(backend),
    correctUpload: () => rejectRequest(backend),
    deleteUpload: () => rejectRequest(backend),
  };
}

/** Only the real server has the decoders and the audio engine. */
async function rejectRequest(backend: FakeBackend): Promise<never> {
  backend.beginRequest();
  throw createServerRequiredError();
}
