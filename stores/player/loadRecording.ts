import type { AudioSource } from '../../domain/playback/audioSource';
import type { Beats } from '../../model/beats';
import type { BpmApi } from '../../services/api/BpmApi';
import type { AudioClip, AudioScheduler } from '../../services/AudioPlayer';

export interface RecordingServices {
  api: { bpm: Pick<BpmApi, 'getBeats'> };
  audioPlayer: AudioScheduler;
}

/** Which audio of which song. */
export interface RecordingRequest {
  songId: string;
  source: AudioSource;
}

export interface Recording {
  clip: AudioClip;
  /** Null when they were never measured or cannot be loaded. */
  beats: Beats | null;
}

/** Resolves a song's audio, for Listen and for previews. Rejects as `loadClip` does. */
export async function loadRecording(
  services: RecordingServices,
  request: RecordingRequest,
  signal: AbortSignal,
): Promise<Recording> {
  const [clip, beats] = await Promise.all([
    services.audioPlayer.loadClip(request.source.url, signal),
    // The music matters more than the click, which then keeps the song's mean tempo.
    fetchBeats(services, request, signal).catch(() => null),
  ]);
  return { clip, beats };
}

export function isServerUrl(url: string): boolean {
  return url.startsWith('/');
}

async function fetchBeats(
  { api }: RecordingServices,
  { songId, source }: RecordingRequest,
  signal: AbortSignal,
): Promise<Beats | null> {
  if (!isServerUrl(source.url)) {
    return null;
  }
  const { fullBeats, previewBeats } = await api.bpm.getBeats(songId, signal);
  return source.isPreview ? previewBeats : fullBeats;
}
