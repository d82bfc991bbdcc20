import type { GenerateResponse } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import { TimeSlicer } from '../TimeSlicer';
import type { Candidate } from './Candidate';
import type { CurveFit } from './CurveFit';
import { fillPlaylist } from './fillPlaylist';
import type { GenerationContext } from './GenerationContext';
import { PlaylistDraft } from './PlaylistDraft';
import type { SlotLocation } from './Slot';
import { getOffsetBpm } from './tempoOffsets';
import {
  getPlayDurationS,
  getSurplusS,
  getTotalS,
  layOutTracks,
} from './trackLayout';
import { TrackScheduler } from './TrackScheduler';

const TIME_SLICE_MS = 10;

/** `remainingS` is the preferred duration of the new track. */
interface Insertion extends SlotLocation {
  /** A shorter track leaves the playlist or the segment short. */
  minDurationS: number;
  /** Only a song that is closer than this to the target qualifies. */
  maxDistanceBpm: number;
}

/** Changes a track list in place, and prefers the songs that leave the other tracks as they are. */
export class PlaylistReviser {
  /** True once only the artist spacing rule has left a slot without a song. */
  hasBlockedSongs = false;
  private readonly timeSlicer = new TimeSlicer(TIME_SLICE_MS);
  private appliedToleranceBpm = 0;

  /** `songs` are those of `tracks`. */
  constructor(
    private readonly context: GenerationContext,
    private readonly curveFit: CurveFit,
    private tracks: Track[],
    private songs: Song[],
  ) {}

  /** For a playlist without segments. Returns false when no song fits. */
  insertTrack(position: number, remainingS = Infinity): Promise<boolean> {
    return this.fillSlot(this.tracks, {
      position,
      segmentRef: null,
      remainingS,
      minDurationS: 0,
      maxDistanceBpm: Infinity,
    });
  }

  /** Returns false, and keeps the track, when no song fits. */
  async replaceTrack(
    songId: string,
    maxDistanceBpm = Infinity,
  ): Promise<boolean> {
    const track = this.tracks.find(other => other.songId === songId);
    if (!track) {
      return false;
    }
    const { position, segmentRef, durationS } = track;
    const surplusS = getSurplusS(this.context.request, this.tracks, segmentRef);
    return this.fillSlot(
      this.tracks.filter(other => other !== track),
      {
        position,
        segmentRef,
        remainingS: getPlayDurationS(track),
        minDurationS: durationS - surplusS,
        maxDistanceBpm,
      },
    );
  }

  removeTrack(songId: string): void {
    this.tracks = layOutTracks(
      this.context.request,
      this.tracks.filter(track => track.songId !== songId),
    );
  }

  /** Returns each track of a shape to the curve: by filling the gap before it, or else by replacing it. */
  async restoreCurve(): Promise<void> {
    let position = 0;
    while (position < this.tracks.length) {
      await this.timeSlicer.yieldIfExpired();
      const { songId } = this.tracks[position];
      const repair = this.curveFit.planRepair(this.tracks, position);
      if (repair?.type === 'remove') {
        this.removeTrack(songId);
        continue;
      }
      if (repair) {
        const distanceBpm = this.getDistanceBpm(position);
        await (repair.type === 'insert'
          ? this.insertTrack(position, repair.gapS)
          : this.replaceTrack(songId, distanceBpm));
        this.acceptTrack(position);
      }
      position += 1;
    }
  }

  /** Adds tracks until nothing is short. */
  async fillPlaylist(): Promise<GenerateResponse> {
    return this.includeTolerance(
      await fillPlaylist(this.context, this.tracks, this.songs),
    );
  }

  getResponse(): GenerateResponse {
    const draft = new PlaylistDraft(this.tracks, this.songs);
    return this.includeTolerance(
      new TrackScheduler(this.context, draft).getResponse(),
    );
  }

  private async fillSlot(
    otherTracks: Track[],
    insertion: Insertion,
  ): Promise<boolean> {
    await this.timeSlicer.yieldIfExpired();
    const draft = new PlaylistDraft(otherTracks, this.songs);
    const scheduler = new TrackScheduler(this.context, draft, candidates =>
      this.filterCandidates(candidates, otherTracks, insertion),
    );
    const track = await scheduler.fillSlot(insertion);
    if (!track) {
      this.hasBlockedSongs ||= scheduler.countBlockedSongs() > 0;
      return false;
    }
    this.tracks = layOutTracks(this.context.request, draft.tracks);
    this.songs = draft.listSongs();
    this.acceptTrack(insertion.position);
    return true;
  }

  /** Keeps the candidates that make the fewest further changes necessary. */
  private filterCandidates(
    candidates: Candidate[],
    otherTracks: Track[],
    { position, minDurationS, maxDistanceBpm }: Insertion,
  ): Candidate[] {
    const startS = getTotalS(otherTracks.slice(0, position));
    const laterTracks = otherTracks.slice(position);
    const closeCandidates = candidates.filter(
      ({ distanceBpm }) => distanceBpm < maxDistanceBpm,
    );
    const scores = closeCandidates.map(
      ({ durationS }) =>
        this.curveFit.countFittingTracks(laterTracks, startS + durationS) +
        Number(durationS >= minDurationS),
    );
    const maxScore = Math.max(...scores);
    return closeCandidates.filter(
      (_candidate, index) => scores[index] === maxScore,
    );
  }

  /** Widens the applied tolerance to include the track at `position`. */
  private acceptTrack(position: number): void {
    const distanceBpm = this.getDistanceBpm(position);
    this.curveFit.allowDistance(this.tracks[position], distanceBpm);
    this.appliedToleranceBpm = Math.max(
      this.appliedToleranceBpm,
      Math.min(Math.ceil(distanceBpm), MAX_TOLERANCE_BPM),
    );
  }

  private getDistanceBpm(position: number): number {
    const startS = getTotalS(this.tracks.slice(0, position));
    return Math.abs(
      getOffsetBpm(this.context.request, this.tracks[position], startS),
    );
  }

  private includeTolerance(response: GenerateResponse): GenerateResponse {
    const appliedToleranceBpm = Math.max(
      response.appliedToleranceBpm,
      this.appliedToleranceBpm,
    );
    return { ...response, appliedToleranceBpm };
  }
}
