import { correctTempo, type SongTempo } from '../../domain/tempo/correctTempo';
import { findOctaveFactor } from '../../domain/tempo/findOctaveFactor';
import type { SongsTable } from './CatalogTables';

/** Stores sell previews of up to 90 s. A longer file is an edit of the song, with its own duration. */
const MAX_CLIP_DURATION_S = 120;
const MAX_CLIP_FRACTION = 2 / 3;

type AudioFields = SongTempo & Pick<SongsTable, 'durationS' | 'audioUrl'>;

/** Merges the fields that a table can state and an audio file can measure. `preferred` is one of the two rows. */
export function mergeAudioFields(
  stored: SongsTable,
  incoming: SongsTable,
  preferred: SongsTable,
): AudioFields {
  const other = preferred === stored ? incoming : stored;
  const { bpm, verified } = mergeTempos(stored, incoming, preferred);
  // Only an ingested row has beat offsets, and it is preferred to a table's row.
  const tempo = { ...correctTempo(preferred, bpm), verified };
  if (isClipOf(preferred, other)) {
    return { ...tempo, durationS: other.durationS, audioUrl: other.audioUrl };
  }
  const otherAudioUrl = isClipOf(other, preferred) ? null : other.audioUrl;
  return {
    ...tempo,
    durationS: preferred.durationS ?? other.durationS,
    audioUrl: preferred.audioUrl ?? otherAudioUrl,
  };
}

/** A measurement is precise but can be an octave off, so it takes the octave of the stored tempo. */
function mergeTempos(
  stored: SongsTable,
  incoming: SongsTable,
  preferred: SongsTable,
): Pick<SongsTable, 'bpm' | 'verified'> {
  if (stored.corrections.bpm !== undefined) {
    return stored;
  }
  const factor =
    incoming.source === 'ingest'
      ? findOctaveFactor(incoming.bpm, stored.bpm)
      : null;
  if (factor === null || factor === 1) {
    return [incoming, stored].find(row => row.verified) ?? preferred;
  }
  return stored.verified
    ? stored
    : { bpm: incoming.bpm * factor, verified: incoming.verified };
}

function isClipOf(
  { source, durationS }: SongsTable,
  song: SongsTable,
): boolean {
  return (
    source === 'ingest' &&
    durationS !== null &&
    durationS <= MAX_CLIP_DURATION_S &&
    durationS <= (song.durationS ?? 0) * MAX_CLIP_FRACTION
  );
}
