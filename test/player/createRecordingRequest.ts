import type { RecordingRequest } from '../../stores/player/AudioResolver';

export function createRecordingRequest(url: string): RecordingRequest {
  return { songId: url, source: { url, isPreview: false, firstBeatS: null } };
}
