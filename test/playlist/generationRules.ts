/** Restates the generation rules without the generator's code, for property tests. */
import {
  NO_TASTE,
  type GenerateRequest,
  type GenerateResponse,
} from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';

export interface GenerationCase {
  request: GenerateRequest;
  response: GenerateResponse;
  /** At least the songs of the tracks and the seeds. */
  songsById: Map<string, Song>;
}

/** Each rule returns whether it holds. */
export const GENERATION_RULES: Record<
  string,
  (generationCase: GenerationCase) => boolean
> = {
  'matches every track within the applied tolerance': generationCase =>
    generationCase.response.tracks.every(
      track =>
        getDistanceBpm(generationCase, track) <=
        Math.min(generationCase.response.appliedToleranceBpm, 10),
    ),

  'uses half and double time only where allowed': ({
    request,
    response,
    songsById,
  }) =>
    response.tracks.every(track =>
      getFactors(request, songsById.get(track.songId)!).includes(
        track.matchedBpm / track.bpm,
      ),
    ),

  'covers the required time or reports the shortfall': ({
    request,
    response,
  }) =>
    response.totalS === sumPlayTime(response.tracks) &&
    response.shortfallS ===
      Math.max(getRequiredS(request) - response.totalS, 0),

  'starts no track after the required time': ({ request, response }) =>
    sumPlayTime(response.tracks.slice(0, -1)) < getRequiredS(request),

  'fills each segment exactly': ({ request, response }) =>
    (request.segments ?? []).every(({ startS }, index, segments) => {
      const endS = segments[index + 1]?.startS ?? getRequiredS(request);
      const tracks = response.tracks.filter(
        track => track.segmentRef === index,
      );
      const gapS = endS - startS - sumPlayTime(tracks);
      return gapS >= 0 && gapS <= response.shortfallS;
    }),

  'numbers the tracks in order': ({ response }) =>
    response.tracks.every((track, index) => track.position === index),

  'puts three tracks between two by one artist': generationCase =>
    !generationCase.request.tuning.keepArtistsApart ||
    getTrackSongs(generationCase).every(
      (song, index, songs) =>
        !sharesArtist(song, songs.slice(index + 1, index + 4)),
    ),

  'repeats no song or version': generationCase => {
    const workKeys = getTrackSongs(generationCase).map(song => song.workKey);
    return new Set(workKeys).size === workKeys.length;
  },

  'has no version of a seed or a blocked song': generationCase =>
    getTrackSongs(generationCase).every(
      song => !isExcludedVersion(generationCase, song),
    ),

  'passes the filters': generationCase =>
    getTrackSongs(generationCase).every(song =>
      passesFilters(generationCase.request, song),
    ),
};

/**
 * Returns the songs that qualified for a slot that was widened or left empty.
 * `songsById` must hold every song that could qualify.
 */
export function findUnusedEligibleSongs(
  generationCase: GenerationCase,
): Song[] {
  const { request, response, songsById } = generationCase;
  const { tracks } = response;
  const { toleranceBpm } = request.tuning;
  const songs = [...songsById.values()].filter(
    song =>
      passesFilters(request, song) && !isExcludedVersion(generationCase, song),
  );

  const overlookedSongs = tracks.flatMap(track => {
    const distanceBpm = getDistanceBpm(generationCase, track);
    return distanceBpm > toleranceBpm
      ? findQualifyingSongs(
          generationCase,
          songs,
          track,
          Math.ceil(distanceBpm) - 1,
        )
      : [];
  });
  if (response.shortfallS > 0 && !request.segments) {
    const slot = { position: tracks.length, segmentRef: null };
    overlookedSongs.push(
      ...findQualifyingSongs(generationCase, songs, slot, 10),
    );
  }
  return overlookedSongs;
}

function findQualifyingSongs(
  generationCase: GenerationCase,
  songs: Song[],
  { position, segmentRef }: Pick<Track, 'position' | 'segmentRef'>,
  toleranceBpm: number,
): Song[] {
  const { request, response } = generationCase;
  const startS = sumPlayTime(response.tracks.slice(0, position));
  const earlierSongs = getTrackSongs(generationCase).slice(0, position);
  return songs.filter(song => {
    const bpm = getExpectedBpm(
      request,
      segmentRef,
      startS + song.durationS! / 2,
    );
    return (
      getFactors(request, song).some(
        factor => Math.abs(song.bpm * factor - bpm) <= toleranceBpm,
      ) &&
      !earlierSongs.some(other => other.workKey === song.workKey) &&
      !sharesArtist(song, earlierSongs.slice(-3))
    );
  });
}

function getDistanceBpm(
  { request, response }: GenerationCase,
  track: Track,
): number {
  const startS = sumPlayTime(response.tracks.slice(0, track.position));
  const midpointS = startS + track.durationS / 2;
  return Math.abs(
    track.matchedBpm - getExpectedBpm(request, track.segmentRef, midpointS),
  );
}

function getExpectedBpm(
  request: GenerateRequest,
  segmentRef: number | null,
  midpointS: number,
): number {
  if (request.segments) {
    return request.segments[segmentRef!].bpm;
  }
  if (!request.shape) {
    return request.targetBpm!;
  }
  const { curve, startBpm, endBpm } = request.shape;
  const progress = Math.min(midpointS / request.durationS!, 1);
  const level = curve === 'bell' ? Math.sin(Math.PI * progress) : progress;
  return startBpm + (endBpm - startBpm) * level;
}

function getFactors(request: GenerateRequest, song: Song): number[] {
  if (!request.tuning.allowHalfAndDouble) {
    return [1];
  }
  const spansOddBeatCount =
    request.mode === 'golf' &&
    Math.round((request.swingDurationS! * request.targetBpm!) / 60) % 2 === 1;
  return spansOddBeatCount || song.beatDivision === 3 ? [1, 0.5] : [1, 0.5, 2];
}

function getRequiredS({
  mode,
  segments,
  goalTimeS,
  durationS,
}: GenerateRequest): number {
  const endS = segments?.at(-1)?.endS;
  return mode === 'run' ? (endS ?? goalTimeS!) + 300 : (endS ?? durationS!);
}

function passesFilters(
  { tuning, taste = NO_TASTE }: GenerateRequest,
  song: Song,
): boolean {
  const { genres, excludedGenres, decades } = tuning;
  const year = song.year ?? 0;
  const passesGenres =
    (genres.length === 0 ||
      song.genres.some(genre => genres.includes(genre))) &&
    !song.genres.some(genre => excludedGenres.includes(genre));
  return (
    song.isPlaylistEligible &&
    (passesGenres ||
      tuning.artists.some(({ id }) => song.artistIds.includes(id))) &&
    (decades.length === 0 ||
      decades.some(decade => year >= decade && year < decade + 10)) &&
    !(
      tuning.hideExplicit &&
      (song.explicit || !(song.isRated || song.isPrivate))
    ) &&
    !(tuning.likedSongsOnly && !taste.likedSongIds.includes(song.id)) &&
    !song.artistIds.some(id => taste.blockedArtistIds.includes(id))
  );
}

function isExcludedVersion(
  { request, songsById }: GenerationCase,
  song: Song,
): boolean {
  const { tuning, taste = NO_TASTE } = request;
  return [...tuning.seedSongIds, ...taste.blockedSongIds].some(
    id => songsById.get(id)?.workKey === song.workKey,
  );
}

function sharesArtist(song: Song, others: Song[]): boolean {
  return others.some(other =>
    other.artistIds.some(id => song.artistIds.includes(id)),
  );
}

function getTrackSongs({ response, songsById }: GenerationCase): Song[] {
  return response.tracks.map(track => songsById.get(track.songId)!);
}

function sumPlayTime(tracks: Track[]): number {
  return tracks.reduce(
    (sumS, track) => sumS + (track.playDurationS ?? track.durationS),
    0,
  );
}
