import {
  NO_TASTE,
  type GenerateRequest,
  type MissingArtist,
  type NearMiss,
} from '../../model/generation';
import { MAX_NEAR_MISS_COUNT } from '../../model/playlist';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import { createSongFilter } from './createSongFilter';
import { compareIds, type SongSource } from './SongSource';
import { getTempoDemands } from './tempoDemands';
import {
  createTempoRule,
  findSongMatchedBpm,
  getMatchingBuckets,
  type BpmRange,
  type TempoRule,
} from './tempoMatching';

/** Returns the favoured artists that none of `tracks` credits. A near miss can be a fitting song that the ranking left out. */
export async function findMissingArtists(
  source: SongSource,
  request: GenerateRequest,
  tracks: Track[],
): Promise<MissingArtist[]> {
  const { tuning, taste = NO_TASTE } = request;
  const artists = tuning.artists.filter(
    ({ id }) =>
      !taste.blockedArtistIds.includes(id) &&
      !tracks.some(track => track.artistIds.includes(id)),
  );
  if (artists.length === 0) {
    return [];
  }
  const matches = await findFavouredMatches(source, request);
  return artists.map(({ id, name }) => ({
    id,
    name,
    nearMisses: removeRepeatedWorks(
      matches.filter(({ song }) => song.artistIds.includes(id)),
    ).slice(0, MAX_NEAR_MISS_COUNT),
  }));
}

/** Returns the favoured artists' songs within the widest tolerance, the nearest first. */
async function findFavouredMatches(
  source: SongSource,
  request: GenerateRequest,
): Promise<NearMiss[]> {
  const { tuning, taste = NO_TASTE } = request;
  const rule = {
    ...createTempoRule(request, tuning),
    toleranceBpm: MAX_TOLERANCE_BPM,
  };
  const ranges = getTempoDemands(request);
  const [songs, workKeys] = await Promise.all([
    source.findPersonalSongs({
      bpmBuckets: getMatchingBuckets(ranges, rule),
      artistIds: tuning.artists.map(artist => artist.id),
      songIds: [],
      songLimit: 0,
    }),
    source.findWorkKeys([...tuning.seedSongIds, ...taste.blockedSongIds]),
  ]);
  return songs
    .filter(
      createSongFilter({ tuning, taste, excludedWorkKeys: new Set(workKeys) }),
    )
    .flatMap(song =>
      ranges.flatMap(range => matchRange(song, range, rule) ?? []),
    )
    .sort(
      (first, second) =>
        first.distanceBpm - second.distanceBpm ||
        compareIds(first.song, second.song),
    );
}

function matchRange(
  song: Song,
  range: BpmRange,
  rule: TempoRule,
): NearMiss | null {
  const matchedBpm = findSongMatchedBpm(song, range, rule);
  if (matchedBpm === null) {
    return null;
  }
  const distanceBpm = Math.max(
    range.minBpm - matchedBpm,
    matchedBpm - range.maxBpm,
    0,
  );
  return { song, matchedBpm, distanceBpm };
}

function removeRepeatedWorks(matches: NearMiss[]): NearMiss[] {
  const workKeys = matches.map(({ song }) => song.workKey);
  return matches.filter(
    ({ song }, index) => workKeys.indexOf(song.workKey) === index,
  );
}
