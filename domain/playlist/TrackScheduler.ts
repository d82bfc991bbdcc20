import type { GenerateResponse } from '../../model/generation';
import { MAX_TRACK_COUNT } from '../../model/playlist';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { TimeSlicer } from '../TimeSlicer';
import { blendGenres } from './blendGenres';
import type { Candidate } from './Candidate';
import { createTrack } from './createTrack';
import { findEmptiestSlot } from './findEmptiestSlot';
import type { GenerationContext } from './GenerationContext';
import type { PlaylistDraft } from './PlaylistDraft';
import { getMusicDurationsS } from './segmentWindows';
import { selectCandidates } from './selectCandidates';
import type { Slot, SlotLocation } from './Slot';
import { getSegments } from './TempoTarget';
import {
  getShortfallS,
  getTotalS,
  groupTracksBySegment,
  layOutTracks,
} from './trackLayout';

/** Bounds the time for which one generation delays the server's other requests. */
const TIME_SLICE_MS = 10;

export type CandidateFilter = (candidates: Candidate[]) => Candidate[];

/** Scheduling: finds the slots of a draft and puts the best candidate into each. */
export class TrackScheduler {
  private readonly timeSlicer = new TimeSlicer(TIME_SLICE_MS);
  /** The songs that would have filled an empty slot without the spacing rule. */
  private readonly blockedSongs = new Set<Song>();
  private appliedToleranceBpm: number;

  constructor(
    private readonly context: GenerationContext,
    private readonly draft: PlaylistDraft,
    private readonly filterCandidates: CandidateFilter = candidates =>
      candidates,
  ) {
    this.appliedToleranceBpm = context.tempoRule.toleranceBpm;
  }

  /** Returns the inserted track, or null when no song fits or the playlist is at its limit. */
  async fillSlot(location: SlotLocation): Promise<Track | null> {
    const { context, draft } = this;
    if (draft.tracks.length >= MAX_TRACK_COUNT) {
      return null;
    }
    const slot = {
      ...location,
      startS: getTotalS(draft.tracks.slice(0, location.position)),
      nearbyArtistIds: draft.getNearbyArtistIds(location.position),
    };
    const candidates = await blendGenres(context, draft, slot, async () =>
      this.filterCandidates(await selectCandidates(context, draft, slot)),
    );
    const candidate = context.ranker.findBestCandidate(candidates, draft, slot);
    if (!candidate) {
      await this.recordBlockedSongs(slot);
      return null;
    }
    const scores = context.ranker.getTrackScores(candidate);
    const track = {
      ...createTrack(candidate, slot, scores),
      reason: context.listenerFit.getReason(candidate.song),
    };
    draft.insertTrack(slot.position, track, candidate.song);
    this.appliedToleranceBpm = Math.max(
      this.appliedToleranceBpm,
      Math.ceil(candidate.distanceBpm),
    );
    return track;
  }

  /** Adds tracks at the end of the playlist, or of each segment, until it is long enough. */
  async fillPlaylist(): Promise<void> {
    const { request } = this.context;
    const { tracks } = this.draft;
    if (!getSegments(request)) {
      await this.fillGap(tracks.length, null, getShortfallS(request, tracks));
      return;
    }
    const durationsS = getMusicDurationsS(request);
    const groups = groupTracksBySegment(tracks, durationsS.length);
    let position = 0;
    for (const [segmentRef, segmentTracks] of groups.entries()) {
      position += segmentTracks.length;
      const gapS = durationsS[segmentRef] - getTotalS(segmentTracks);
      position += await this.fillGap(position, segmentRef, gapS);
    }
  }

  /** Adds each track to the least filled segment, which spreads too few songs over all segments. */
  async fillSegmentsEvenly(): Promise<void> {
    const { request } = this.context;
    const exhaustedRefs = new Set<number | null>();
    let location = findEmptiestSlot(request, this.draft.tracks, exhaustedRefs);
    while (location) {
      await this.timeSlicer.yieldIfExpired();
      if (!(await this.fillSlot(location))) {
        exhaustedRefs.add(location.segmentRef);
      }
      location = findEmptiestSlot(request, this.draft.tracks, exhaustedRefs);
    }
  }

  getResponse(): GenerateResponse {
    const { request } = this.context;
    const tracks = layOutTracks(request, this.draft.tracks);
    return {
      tracks,
      totalS: getTotalS(tracks),
      appliedToleranceBpm: this.appliedToleranceBpm,
      shortfallS: getShortfallS(request, tracks),
      blockedSongCount: this.countBlockedSongs(),
      missingArtists: [],
    };
  }

  /** Versions of a song count once, and a song that a later slot took does not count. */
  countBlockedSongs(): number {
    const unusedSongs = [...this.blockedSongs].filter(
      song => !this.draft.hasVersionOf(song),
    );
    return new Set(unusedSongs.map(song => song.workKey)).size;
  }

  private async recordBlockedSongs(emptySlot: Slot): Promise<void> {
    const candidates = await selectCandidates(this.context, this.draft, {
      ...emptySlot,
      nearbyArtistIds: new Set(),
    });
    candidates.forEach(({ song }) => this.blockedSongs.add(song));
  }

  /** Returns the number of tracks inserted. */
  private async fillGap(
    firstPosition: number,
    segmentRef: number | null,
    gapS: number,
  ): Promise<number> {
    let position = firstPosition;
    let remainingS = gapS;
    while (remainingS > 0) {
      await this.timeSlicer.yieldIfExpired();
      const track = await this.fillSlot({ position, segmentRef, remainingS });
      if (!track) {
        break;
      }
      position += 1;
      remainingS -= track.durationS;
    }
    return position - firstPosition;
  }
}
