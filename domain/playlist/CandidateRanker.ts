import type { GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import type { TrackScores } from '../../model/track';
import type { Random } from '../math/createRandom';
import type { Candidate } from './Candidate';
import type { ListenerFit } from './ListenerFit';
import type { PlaylistDraft } from './PlaylistDraft';
import { getTargetPopularity, scorePopularity } from './popularity';
import { WEIGHTS } from './rankingWeights';
import { needsEnergy, type Slot } from './Slot';
import {
  createStyleTurnScorer,
  findUnderusedArtistIds,
  scoreArtistVariety,
  scoreBoundaryFit,
  STYLE_WINDOW_LENGTH,
} from './slotScores';
import {
  hasTripleMetre,
  isAlternateVersion,
  isBallad,
  isNovelty,
  scoreBeatClarity,
  scoreEffortFit,
  scoreSongSimilarity,
  scoreWorkoutEnergy,
} from './songScores';
import { scoreTempoFit } from './tempoOffsets';
import { findSegment } from './TempoTarget';

/** Admits every energetic song, but no ballad, waltz or novelty, and none at the wrong effort. */
const MAX_SUITABILITY_LOSS = 8;

/** The parts of a song's score that are the same in every slot. */
interface SongTerms {
  baseScore: number;
  energyScore: number;
  noveltyScore: number;
  genreScore: number;
  style: string | undefined;
}

/** Scoring: which of the songs that the rules allow is best for a slot. */
export class CandidateRanker {
  private readonly termsBySong = new Map<Song, SongTerms>();

  constructor(
    private readonly request: GenerateRequest,
    private readonly listenerFit: ListenerFit,
    private readonly random: Random,
  ) {}

  /** Returns null when `candidates` is empty. */
  findBestCandidate(
    candidates: Candidate[],
    draft: PlaylistDraft,
    slot: Slot,
  ): Candidate | null {
    const earlierSongs = draft.getEarlierSongs(
      slot.position,
      STYLE_WINDOW_LENGTH,
    );
    const previousSong = earlierSongs.at(-1);
    const scoreSlotFit = this.createSlotScorer(slot);
    const scoreVariety = this.createVarietyScorer(draft, earlierSongs);
    let bestCandidate = null;
    let bestScore = -Infinity;
    for (const candidate of candidates) {
      const { song } = candidate;
      const terms = this.getSongTerms(song);
      let score = scoreSlotFit(candidate, terms) + scoreVariety(song, terms);
      // The transition is the slowest term, and most candidates cannot win even with its full weight.
      if (previousSong && score + WEIGHTS.transition > bestScore) {
        score += WEIGHTS.transition * scoreSongSimilarity(song, previousSong);
      }
      if (score > bestScore) {
        bestCandidate = candidate;
        bestScore = score;
      }
    }
    return bestCandidate;
  }

  /** Returns the candidates whose energy, content and duration suit `slot` about as well as any. */
  findSuitableCandidates(candidates: Candidate[], slot: Slot): Candidate[] {
    const scoreSuitability = this.createSuitabilityScorer(slot);
    const scores = candidates.map(candidate =>
      scoreSuitability(candidate, this.getSongTerms(candidate.song)),
    );
    const bestScore = scores.reduce(
      (best, score) => Math.max(best, score),
      -Infinity,
    );
    return candidates.filter(
      (_candidate, index) => bestScore - scores[index] <= MAX_SUITABILITY_LOSS,
    );
  }

  getTrackScores(candidate: Candidate): TrackScores {
    const { song } = candidate;
    return {
      tempoFit: scoreTempoFit(candidate.distanceBpm),
      seedSimilarity: this.listenerFit.scoreSeedSimilarity(song),
      energy: song.energy,
      popularity: song.popularity === null ? null : song.popularity / 100,
    };
  }

  /** The returned function scores a candidate whatever the other tracks are. */
  private createSlotScorer(
    slot: Slot,
  ): (candidate: Candidate, terms: SongTerms) => number {
    const { tuning } = this.request;
    const scoreSuitability = this.createSuitabilityScorer(slot);
    const targetPopularity = getTargetPopularity(tuning, slot.position);
    const popularityWeight =
      WEIGHTS.popularity +
      (WEIGHTS.popularitySlider * Math.abs(tuning.popularity)) / 100;
    return (candidate, terms) => {
      const { song, matchedBpm } = candidate;
      return (
        terms.baseScore +
        scoreSuitability(candidate, terms) +
        WEIGHTS.tempoFit * scoreTempoFit(candidate.distanceBpm) +
        WEIGHTS.directTempo * Number(matchedBpm === song.bpm) +
        popularityWeight * scorePopularity(song, targetPopularity)
      );
    };
  }

  /** The returned function sums the terms that take precedence over the blend of genres. */
  private createSuitabilityScorer(
    slot: Slot,
  ): (candidate: Candidate, terms: SongTerms) => number {
    const energyWeight = Number(needsEnergy(this.request, slot));
    const effort = findSegment(this.request, slot.segmentRef)?.effort;
    const boundaryWeight =
      slot.segmentRef === null
        ? WEIGHTS.boundaryFit
        : WEIGHTS.segmentBoundaryFit;
    return ({ song, durationS }, { energyScore, noveltyScore }) =>
      noveltyScore +
      energyWeight * energyScore +
      (effort ? WEIGHTS.effortFit * scoreEffortFit(song, effort) : 0) +
      boundaryWeight * scoreBoundaryFit(durationS, slot.remainingS);
  }

  /** The returned function scores the style, genres and artists of a song that follows `earlierSongs`. */
  private createVarietyScorer(
    draft: PlaylistDraft,
    earlierSongs: Song[],
  ): (song: Song, terms: SongTerms) => number {
    const artistIds = findUnderusedArtistIds(
      this.request.tuning.artists,
      draft,
    );
    const scoreStyleTurn = createStyleTurnScorer(
      earlierSongs.map(song => this.getSongTerms(song).style),
    );
    return (song, { style, genreScore }) =>
      WEIGHTS.styleTurn * scoreStyleTurn(style) +
      (hasOverlap(artistIds, song.artistIds)
        ? WEIGHTS.favouredArtist
        : genreScore + WEIGHTS.artistVariety * scoreArtistVariety(song, draft));
  }

  private getSongTerms(song: Song): SongTerms {
    let terms = this.termsBySong.get(song);
    if (!terms) {
      terms = {
        baseScore:
          this.calculateListenerScore(song) +
          calculateQualityScore(song) +
          WEIGHTS.jitter * this.random(),
        energyScore: calculateEnergyScore(song),
        noveltyScore: WEIGHTS.novelty * Number(isNovelty(song)),
        genreScore: this.calculateGenreScore(song),
        style: this.listenerFit.getStyle(song),
      };
      this.termsBySong.set(song, terms);
    }
    return terms;
  }

  private calculateGenreScore(song: Song): number {
    const { genres } = this.request.tuning;
    if (genres.length === 0) {
      return 0;
    }
    return (
      WEIGHTS.outsideGenres * Number(!hasOverlap(genres, song.genres)) +
      WEIGHTS.outsideGenreCharts * Number(!this.listenerFit.isInStyle(song))
    );
  }

  private calculateListenerScore(song: Song): number {
    const { listenerFit } = this;
    const { genres, tastePct, popularity } = this.request.tuning;
    const chartRankWeight =
      WEIGHTS.chartRank + (WEIGHTS.chartRankSlider * popularity) / 100;
    const chartScore = listenerFit.getChartScore(song);
    return (
      WEIGHTS.artistFit * listenerFit.scoreArtist(song) +
      WEIGHTS.seedSimilarity *
        (tastePct / 100) *
        (listenerFit.scoreSeedSimilarity(song) ?? 0) +
      WEIGHTS.likedSong * listenerFit.scoreLikedSong(song) +
      WEIGHTS.chartArtist * Number(listenerFit.isInStyle(song)) +
      chartRankWeight * ((chartScore ?? 0.5) - 0.5) +
      WEIGHTS.mainGenre * Number(genres.includes(song.genres[0]))
    );
  }
}

function calculateQualityScore(song: Song): number {
  return (
    WEIGHTS.alternateVersion * Number(isAlternateVersion(song)) +
    WEIGHTS.beatClarity * scoreBeatClarity(song) +
    WEIGHTS.verified * Number(song.verified) +
    WEIGHTS.privateSong * Number(song.isPrivate) +
    WEIGHTS.playable * Number(Boolean(song.previewUrl ?? song.audioUrl))
  );
}

function calculateEnergyScore(song: Song): number {
  return (
    WEIGHTS.energy * scoreWorkoutEnergy(song) +
    WEIGHTS.ballad * Number(isBallad(song)) +
    WEIGHTS.tripleMetre * Number(hasTripleMetre(song))
  );
}

function hasOverlap(first: string[], second: string[]): boolean {
  // `first` is usually empty, and creating the callback takes longer than this test.
  return first.length > 0 && first.some(value => second.includes(value));
}
