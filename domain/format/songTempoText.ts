import type { Track } from '../../model/track';

export interface SongTempoText {
  /** "160", or "≈160" for an unverified tempo. */
  value: string;
  /** "BPM", or the song's own tempo and its factor: "80 × 2". */
  unit: string;
  spokenText: string;
}

export function describeSongTempo({
  bpm,
  matchedBpm,
  verified,
}: Pick<Track, 'bpm' | 'matchedBpm' | 'verified'>): SongTempoText {
  const value = `${verified ? '' : '≈'}${Math.round(matchedBpm)}`;
  const spokenText = `${verified ? '' : 'about '}${Math.round(matchedBpm)} BPM`;
  const octaveCount = Math.round(Math.log2(matchedBpm / bpm));
  if (octaveCount === 0) {
    return { value, unit: 'BPM', spokenText };
  }
  return octaveCount > 0
    ? {
        value,
        unit: `${Math.round(matchedBpm) / 2} × 2`,
        spokenText: `${spokenText} in double time`,
      }
    : {
        value,
        unit: `${Math.round(bpm)} ÷ 2`,
        spokenText: `${spokenText} in half time`,
      };
}
