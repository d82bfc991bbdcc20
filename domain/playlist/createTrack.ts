import type { Track, TrackScores } from '../../model/track';
import { isCleanSong } from '../song/explicitContent';
import type { Candidate } from './Candidate';
import type { Slot } from './Slot';

/** `layOutTracks` sets `playDurationS` once the track's segment is complete. */
export function createTrack(
  { song, durationS, matchedBpm }: Candidate,
  { position, segmentRef }: Slot,
  scores: TrackScores,
): Track {
  return {
    songId: song.id,
    title: song.title,
    artist: song.artist,
    artistIds: song.artistIds,
    isrc: song.isrc,
    bpm: song.bpm,
    matchedBpm,
    beatDivision: song.beatDivision,
    verified: song.verified,
    isPrivate: song.isPrivate,
    allowsExplicitFile: !isCleanSong(song),
    durationS,
    playDurationS: null,
    position,
    segmentRef,
    isPinned: false,
    scores,
    reason: null,
    previewUrl: song.previewUrl,
    audioUrl: song.audioUrl,
    artUrl: song.artUrl,
    firstBeatS: song.firstBeatS,
    previewFirstBeatS: song.previewFirstBeatS,
  };
}
