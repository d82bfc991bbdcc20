import fc from 'fast-check';
import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { hasErrorCode } from '../../model/errors';
import type { PlaylistChange } from '../../model/generation';
import type { Playlist } from '../../model/playlist';
import {
  createRandomCatalog,
  createSegments,
} from '../../test/factories/generation';
import { createPlaylist } from '../../test/factories/playlist';
import { GENERATION_RULES } from '../../test/playlist/generationRules';
import { addSong, findAdditionError } from './addSongs';
import { generatePlaylist } from './generatePlaylist';
import { createGenerationTarget } from './generationRequests';
import { getRemovedTracks } from './PlaylistEdit';
import { moveTrack } from './playlistEdits';
import { removeSongs } from './removeSongs';
import { revertEdit } from './revertEdit';
import { revisePlaylist } from './revisePlaylist';

const SEED = 20_270_108;
const EDIT_TYPES = [
  'remove',
  'add',
  'move',
  'swap',
  'replace',
  'moreLikeThis',
] as const;

const songs = createRandomCatalog({ songCount: 3000, artistCount: 600 });
const songsById = new Map(songs.map(song => [song.id, song]));
const source = createMemorySongSource(songs);

const bpm = fc.integer({ min: 80, max: 190 });
const durationS = fc.integer({ min: 900, max: 3600 });
const shape = fc
  .tuple(bpm, bpm, fc.boolean())
  .map(([startBpm, endBpm, isBell]) => {
    const slope = startBpm < endBpm ? 'rise' : 'fade';
    return { curve: isBell ? 'bell' : slope, startBpm, endBpm };
  });
const segments = fc
  .array(fc.record({ durationS: fc.integer({ min: 60, max: 900 }), bpm }), {
    minLength: 2,
    maxLength: 6,
  })
  .map(createSegments);
const target = fc.oneof(
  { weight: 3, arbitrary: fc.record({ shape, durationS }) },
  {
    weight: 2,
    arbitrary: fc.record({ mode: fc.constantFrom('run', 'ride'), segments }),
  },
  { weight: 1, arbitrary: fc.record({ targetBpm: bpm, durationS }) },
) as fc.Arbitrary<Partial<Playlist>>;
const step = fc.record({
  type: fc.constantFrom(...EDIT_TYPES),
  index: fc.nat(songs.length - 1),
});
const sequence = fc.record({
  target,
  steps: fc.array(step, { minLength: 4, maxLength: 8 }),
});

function createRequest(playlist: Playlist) {
  return {
    ...createGenerationTarget(playlist),
    tuning: playlist.tuning,
    randomSeed: SEED,
  };
}

async function applyChange(playlist: Playlist, change: PlaylistChange) {
  const { tracks, totalS, shortfallS, appliedToleranceBpm } =
    await revisePlaylist(source, {
      ...createRequest(playlist),
      tracks: playlist.tracks,
      appliedToleranceBpm: playlist.appliedToleranceBpm,
      excludedSongIds: playlist.removedSongIds,
      change,
    });
  return {
    ...playlist,
    tracks,
    totalS,
    shortfallS,
    appliedToleranceBpm: Math.max(
      appliedToleranceBpm,
      playlist.appliedToleranceBpm!,
    ),
  };
}

function applyStep(
  playlist: Playlist,
  type: (typeof EDIT_TYPES)[number],
  index: number,
) {
  const position = index % playlist.tracks.length;
  const songIds = [playlist.tracks[position].songId];
  const nextTrack = playlist.tracks[position + 1] ?? playlist.tracks[position];
  const song = songs
    .slice(index)
    .concat(songs)
    .find(other => !findAdditionError(playlist, other))!;
  switch (type) {
    case 'remove':
      return applyChange(removeSongs(playlist, songIds), { type: 'fill' });
    case 'add':
      return applyChange(addSong(playlist, song), { type: 'fill' });
    case 'move':
      return applyChange(moveTrack(playlist, position, nextTrack), {
        type: 'fill',
      });
    case 'replace':
      return applyChange(playlist, { type, songIds });
    default:
      return applyChange(playlist, { type, position }).catch(error =>
        hasErrorCode(error, 'not_found') ? playlist : Promise.reject(error),
      );
  }
}

async function runSequence(
  overrides: Partial<Playlist>,
  steps: { type: (typeof EDIT_TYPES)[number]; index: number }[],
) {
  const request = createRequest(createPlaylist(overrides));
  const { tracks, appliedToleranceBpm } = await generatePlaylist(
    source,
    request,
  );
  let before = createPlaylist({ ...overrides, tracks, appliedToleranceBpm });
  const results = [];
  for (const { type, index } of steps) {
    const after = await applyStep(before, type, index);
    results.push({
      type,
      before,
      after,
      track: before.tracks[index % before.tracks.length],
    });
    before = after;
  }
  return results;
}

const edits = (
  await Promise.all(
    fc
      .sample(sequence, { seed: SEED, numRuns: 60 })
      .map(sample => runSequence(sample.target, sample.steps)),
  )
).flat();

/** Restates the shape and segment formulas without the generator's code. */
function listDistancesBpm(playlist: Playlist) {
  let startS = 0;
  return playlist.tracks.flatMap(track => {
    const progress = Math.min(
      (startS + track.durationS / 2) / playlist.durationS!,
      1,
    );
    startS += track.durationS;
    let expectedBpm =
      playlist.segments?.[track.segmentRef!].bpm ?? playlist.targetBpm!;
    if (playlist.shape) {
      const { curve, startBpm, endBpm } = playlist.shape;
      const level = curve === 'bell' ? Math.sin(Math.PI * progress) : progress;
      expectedBpm = startBpm + (endBpm - startBpm) * level;
    }
    return track.isPinned ? [] : Math.abs(track.matchedBpm - expectedBpm);
  });
}

describe('any sequence of edits', () => {
  it('keeps every unpinned track within the applied tolerance', () => {
    expect(
      edits.find(
        ({ after }) =>
          Math.max(...listDistancesBpm(after)) > after.appliedToleranceBpm!,
      ),
    ).toBeUndefined();
  });

  it('does not widen the tolerance while songs fit', () => {
    expect(
      edits.find(
        ({ after }) => after.appliedToleranceBpm !== after.tuning.toleranceBpm,
      ),
    ).toBeUndefined();
  });

  it('removes no pinned track but the edited one', () => {
    expect(
      edits.find(edit =>
        getRemovedTracks(edit).some(
          track => track.isPinned && track !== edit.track,
        ),
      ),
    ).toBeUndefined();
  });

  it('keeps the playlist long enough', () => {
    expect(edits.find(({ after }) => after.shortfallS > 0)).toBeUndefined();
  });

  it('is reversed exactly by revertEdit', () => {
    expect(edits.map(edit => revertEdit(edit, edit.after))).toEqual(
      edits.map(edit => edit.before),
    );
  });

  it.each([
    'covers the required time or reports the shortfall',
    'fills each segment exactly',
    'numbers the tracks in order',
  ])('%s', name => {
    const failingEdit = edits.find(
      ({ after }) =>
        !GENERATION_RULES[name]({
          songsById,
          request: createRequest(after),
          response: {
            ...after,
            appliedToleranceBpm: after.appliedToleranceBpm!,
            missingArtists: [],
          },
        }),
    );

    expect(failingEdit).toBeUndefined();
  });
});
