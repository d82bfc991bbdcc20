import type { DeviceSong } from '../../model/deviceSong';
import { hasErrorCode } from '../../model/errors';
import type { SongMedia } from '../../model/song';
import type { Track } from '../../model/track';
import { hasVerifiedTempo } from '../music/deviceSongStatus';
import { findNearestOctave } from '../tempo/findOctaveFactor';

/** A recording is decoded whole, and ten minutes take about 210 MB. */
export const MAX_FULL_AUDIO_DURATION_S = 600;

/** The fields that a Song and a Track share. */
export interface PlayableMedia extends Partial<SongMedia> {
  durationS?: number | null;
}

export interface AudioSource {
  /** Identifies the audio. Unless `deviceSongId` is set, it is also its address. */
  url: string;
  isPreview: boolean;
  firstBeatS: number | null;
  /** The song on this device whose file has the audio. */
  deviceSongId?: string;
  /** The verified tempo of a file that plays for another song, such as one from the catalogue. */
  fileBpm?: number;
}

/** Why one of the user's own songs has no source on this device. */
export const UNAVAILABLE_REASONS = [
  'otherDevice',
  'fileProblem',
  'deletedUpload',
] as const;
export type UnavailableReason = (typeof UNAVAILABLE_REASONS)[number];

export type FindSource = (track: Track) => AudioSource | null;

/** The server's `firstBeatS` does not apply to the file, which can start at another offset. */
export function createDeviceSource(
  deviceSong: DeviceSong,
  songId: string,
): AudioSource {
  const { id, bpm } = deviceSong;
  const hasOwnTempo =
    id !== songId && bpm !== null && hasVerifiedTempo(deviceSong);
  return {
    url: `device:${id}`,
    isPreview: false,
    firstBeatS: null,
    deviceSongId: id,
    fileBpm: hasOwnTempo ? bpm : undefined,
  };
}

/** Returns `track` with the tempo of the audio that plays for it, at the octave of its match. */
export function applySourceTempo(
  track: Track,
  source: AudioSource | null,
): Track {
  const bpm = source?.fileBpm;
  if (bpm === undefined) {
    return track;
  }
  const matchedBpm = findNearestOctave(bpm, track.matchedBpm);
  return { ...track, bpm, matchedBpm, verified: true };
}

export function isServerUrl(url: string): boolean {
  return url.startsWith('/');
}

/** Another host that is unreachable from an online device is a broken link. */
export function isConnectionError(
  error: unknown,
  url: string,
  isOnline: boolean,
): boolean {
  return (
    hasErrorCode(error, 'network_unavailable') &&
    (isServerUrl(url) || !isOnline)
  );
}

/** Returns the full recording, or else the preview. */
export function getListenSource(media: PlayableMedia): AudioSource | null {
  return getFullAudio(media) ?? getExcerpt(media);
}

/** Returns the preview, or else the full recording. */
export function getPreviewSource(media: PlayableMedia): AudioSource | null {
  return getExcerpt(media) ?? getFullAudio(media);
}

function getFullAudio({
  audioUrl,
  durationS,
  firstBeatS = null,
}: PlayableMedia): AudioSource | null {
  return audioUrl && (durationS ?? 0) <= MAX_FULL_AUDIO_DURATION_S
    ? { url: audioUrl, isPreview: false, firstBeatS }
    : null;
}

function getExcerpt({
  previewUrl,
  previewFirstBeatS = null,
}: PlayableMedia): AudioSource | null {
  return previewUrl
    ? { url: previewUrl, isPreview: true, firstBeatS: previewFirstBeatS }
    : null;
}
