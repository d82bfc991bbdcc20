import type { SongMedia } from '../../model/song';

/** A recording is decoded whole, and ten minutes take about 210 MB. */
export const MAX_FULL_AUDIO_DURATION_S = 600;

/** The fields that a Song and a Track share. */
export interface PlayableMedia extends Partial<SongMedia> {
  durationS?: number | null;
}

export interface AudioSource {
  url: string;
  isPreview: boolean;
  firstBeatS: number | null;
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
