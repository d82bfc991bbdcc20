import type { GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import type { TrackScores } from '../../model/track';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import type { Random } from '../math/createRandom';
import { interpolateScore } from './interpolateScore';
import type { PlaylistDraft } from './PlaylistDraft';
import { getTargetPopularity, scorePopularity } from './popularity';
import type { Candidate } from './selectCandidates';
import type { Slot } from './Slot';
import {
  findUnderusedArtistIds,
  findUnderusedGenres,
  scoreArtistVariety,
  scoreBoundaryFit,
} from './slotScores';
import {
  isBallad,
  isNovelty,
  scoreBeatClarity,
  scoreSeedSimilarity,
  scoreWorkoutEnergy,
} from './songScores';
import { isWorkout } from './TempoTarget';

/** Each weight multiplies a term from 0 to 1. */
const WEIGHTS = {
  /** At a taste of 100 %. */
  seedSimilarity: 8,
  /** An exported ride plays whole songs, so each must end near its segment's boundary. */
  segmentBoundaryFit: 10,
  workoutEnergy: 6,
  favouredArtist: 5,
  popularity: 3,
  /** With the energy that it lacks, this outweighs a favoured artist. */
  workoutBallad: -5,
  /** Outweighs a boundary fit, at which intros and skits would win short segments. */
  novelty: -20,
  genreBalance: 3,
  boundaryFit: 2,
  tempoFit: 1.5,
  beatClarity: 1.5,
  artistVariety: 1,
  privateSong: 1,
  /** Varies the result between random seeds. */
  jitter: 1.5,
  directTempo: 0.6,
  playable: 0.2,
};

/** Scoring: which of the songs that the rules allow is best for a slot. */
export class CandidateRanker {
  private readonly request: GenerateRequest;
  private readonly seedSongs: Song[];
  private readonly random: Random;
  private readonly scoreBySong = new Map<Song, number>();

  constructor(request: GenerateRequest, seedSongs: Song[], random: Random) {
    this.request = request;
    this.seedSongs = seedSongs;
    this.random = random;
  }

  /** Returns null when `candidates` is empty. */
  findBestCandidate(
    candidates: Candidate[],
    draft: PlaylistDraft,
    slot: Slot,
  ): Candidate | null {
    const { tuning } = this.request;
    const targetPopularity = getTargetPopularity(tuning, slot.position);
    const genres = findUnderusedGenres(tuning.genres, draft);
    const artistIds = findUnderusedArtistIds(tuning.artists, draft);
    const boundaryWeight =
      slot.segmentRef === null
        ? WEIGHTS.boundaryFit
        : WEIGHTS.segmentBoundaryFit;

    let bestCandidate = null;
    let bestScore = -Infinity;
    for (const candidate of candidates) {
      const { song, durationS, matchedBpm } = candidate;
      const score =
        this.getSongScore(song) +
        WEIGHTS.tempoFit * scoreTempoFit(candidate) +
        WEIGHTS.directTempo * Number(matchedBpm === song.bpm) +
        WEIGHTS.popularity * scorePopularity(song, targetPopularity) +
        boundaryWeight * scoreBoundaryFit(durationS, slot.remainingS) +
        WEIGHTS.artistVariety * scoreArtistVariety(song, draft) +
        WEIGHTS.genreBalance * Number(hasOverlap(genres, song.genres)) +
        WEIGHTS.favouredArtist * Number(hasOverlap(artistIds, song.artistIds));
      if (score > bestScore) {
        bestCandidate = candidate;
        bestScore = score;
      }
    }
    return bestCandidate;
  }

  getTrackScores(candidate: Candidate): TrackScores {
    const { song } = candidate;
    return {
      tempoFit: scoreTempoFit(candidate),
      seedSimilarity: scoreSeedSimilarity(song, this.seedSongs),
      energy: song.energy,
      popularity: song.popularity === null ? null : song.popularity / 100,
    };
  }

  private getSongScore(song: Song): number {
    let score = this.scoreBySong.get(song);
    if (score === undefined) {
      score = this.calculateSongScore(song);
      this.scoreBySong.set(song, score);
    }
    return score;
  }

  private calculateSongScore(song: Song): number {
    const { tuning } = this.request;
    const similarity = scoreSeedSimilarity(song, this.seedSongs) ?? 0;
    return (
      WEIGHTS.seedSimilarity * (tuning.tastePct / 100) * similarity +
      (isWorkout(this.request) ? calculateWorkoutScore(song) : 0) +
      WEIGHTS.novelty * Number(isNovelty(song)) +
      WEIGHTS.beatClarity * scoreBeatClarity(song) +
      WEIGHTS.privateSong * Number(song.isPrivate) +
      WEIGHTS.playable * Number(Boolean(song.previewUrl ?? song.audioUrl)) +
      WEIGHTS.jitter * this.random()
    );
  }
}

function calculateWorkoutScore(song: Song): number {
  return (
    WEIGHTS.workoutEnergy * scoreWorkoutEnergy(song) +
    WEIGHTS.workoutBallad * Number(isBallad(song))
  );
}

function scoreTempoFit({ distanceBpm }: Candidate): number {
  return interpolateScore(distanceBpm, MAX_TOLERANCE_BPM, 0);
}

function hasOverlap(first: string[], second: string[]): boolean {
  return first.some(value => second.includes(value));
}
