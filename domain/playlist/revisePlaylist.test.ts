import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import type { PlaylistChange } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import {
  createRequest,
  createSegments,
  createSongs,
  type GenerateInput,
} from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import { generatePlaylist } from './generatePlaylist';
import { removeTracks, setSegmentMusic } from './playlistEdits';
import { revisePlaylist } from './revisePlaylist';

const RIDE: GenerateInput = {
  mode: 'ride',
  segments: createSegments([
    { durationS: 300, bpm: 160 },
    { durationS: 300, bpm: 161 },
    { durationS: 300, bpm: 160 },
  ]),
};
const songs = createSongs(9);

async function createPlaylist(input: GenerateInput = {}) {
  const request = createRequest(input);
  return {
    ...request,
    ...(await generatePlaylist(createMemorySongSource(songs), request)),
  };
}

function applyChange(
  playlist: Awaited<ReturnType<typeof createPlaylist>>,
  change: PlaylistChange,
  newSongs: Song[],
  excludedSongIds: string[] = [],
) {
  const source = createMemorySongSource([...songs, ...newSongs]);
  return revisePlaylist(source, { ...playlist, change, excludedSongIds });
}

function getSongIds({ tracks }: { tracks: Track[] }) {
  return tracks.map(track => track.songId);
}

function findSong({ songId }: Track) {
  return songs.find(song => song.id === songId)!;
}

describe('swap', () => {
  const SWAP = { type: 'swap', position: 4 } as const;

  it('replaces only that track', async () => {
    const playlist = await createPlaylist();
    const song = createSong();

    const revised = await applyChange(playlist, SWAP, [song]);

    expect(getSongIds(revised)).toEqual(getSongIds(playlist).with(4, song.id));
  });

  it.each([1, 7])(
    'rejects the artist of the track at position %d',
    async position => {
      const playlist = await createPlaylist();
      const { artistIds } = findSong(playlist.tracks[position]);

      await expect(
        applyChange(playlist, SWAP, [createSong({ artistIds })]),
      ).rejects.toThrow('by an artist who plays nearby');
    },
  );

  it('rejects another version of the replaced song', async () => {
    const playlist = await createPlaylist();
    const { workKey } = findSong(playlist.tracks[4]);

    await expect(
      applyChange(playlist, SWAP, [createSong({ workKey })]),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('keeps a complete playlist long enough', async () => {
    const revised = await applyChange(
      await createPlaylist(),
      SWAP,
      createSongs(2, { durationS: 100 }),
    );

    expect(revised.shortfallS).toBe(0);
  });

  it('prefers a song that makes a second one unnecessary', async () => {
    const longSong = createSong({ durationS: 420 });

    const revised = await applyChange(await createPlaylist(), SWAP, [
      ...createSongs(6, { durationS: 190 }),
      longSong,
    ]);

    expect(revised.tracks).toHaveLength(9);
  });

  it("extends a segment's cut track before it adds another", async () => {
    const ride = await createPlaylist(RIDE);

    const revised = await applyChange(
      ride,
      { ...SWAP, position: 0 },
      createSongs(3, { durationS: 150 }),
    );

    expect(getSongIds(revised).slice(1)).toEqual(getSongIds(ride).slice(1));
  });

  it('does not lengthen a playlist that the user shortened', async () => {
    const playlist = removeTracks(await createPlaylist(), [songs[0].id]);

    expect(
      (await applyChange(playlist, SWAP, createSongs(5))).tracks,
    ).toHaveLength(8);
  });

  it('keeps tracks whose songs have left the catalogue', async () => {
    const request = {
      ...(await createPlaylist()),
      change: SWAP,
      excludedSongIds: [],
    };

    const { tracks } = await revisePlaylist(
      createMemorySongSource([createSong()]),
      request,
    );

    expect(tracks).toHaveLength(9);
  });
});

describe('replace', () => {
  it('replaces each song at its position', async () => {
    const playlist = await createPlaylist();
    const songIds = [2, 6].map(position => getSongIds(playlist)[position]);

    const revised = await applyChange(
      playlist,
      { type: 'replace', songIds },
      createSongs(2),
    );

    expect(
      getSongIds(playlist).filter(
        (id, position) => id !== getSongIds(revised)[position],
      ),
    ).toEqual(songIds);
  });

  it('removes a song that has no replacement', async () => {
    const playlist = await createPlaylist();
    const [songId, ...otherIds] = getSongIds(playlist);

    const revised = await applyChange(
      playlist,
      { type: 'replace', songIds: [songId] },
      [],
    );

    expect(getSongIds(revised)).toEqual(otherIds);
  });
});

describe('moreLikeThis', () => {
  const MORE = { type: 'moreLikeThis', position: 0 } as const;

  it('inserts three similar songs after the track', async () => {
    const similar = createSongs(3);
    const different = createSongs(5, {
      genres: ['folk'],
      energy: 0.2,
      acousticness: 0.9,
    });

    const revised = await applyChange(await createPlaylist(), MORE, [
      ...different,
      ...similar,
    ]);

    expect(getSongIds(revised).slice(1, 4).sort()).toEqual(
      similar.map(song => song.id),
    );
  });

  it('keeps the other tracks', async () => {
    const playlist = await createPlaylist();

    const revised = await applyChange(playlist, MORE, createSongs(5));

    expect(getSongIds(revised).toSpliced(1, 3)).toEqual(getSongIds(playlist));
  });

  it('replaces the next three tracks of a ride', async () => {
    const playlist = await createPlaylist(RIDE);

    const revised = await applyChange(playlist, MORE, createSongs(5));

    expect(
      getSongIds(revised).map(id => getSongIds(playlist).includes(id)),
    ).toEqual([true, false, false, false, true, true]);
  });

  it('reports that there is no time after the last track of a ride', async () => {
    const change = { ...MORE, position: 5 };

    await expect(
      applyChange(await createPlaylist(RIDE), change, []),
    ).rejects.toThrow('no time left');
  });
});

describe('fill', () => {
  const FILL = { type: 'fill' } as const;

  it('adds songs other than the excluded ones until a run is long enough', async () => {
    const run = await createPlaylist({ mode: 'run', goalTimeS: 1500 });
    const playlist = removeTracks(run, [songs[0].id]);
    const song = createSong({ energy: 0.1 });

    const revised = await applyChange(playlist, FILL, [song], [songs[0].id]);

    expect(getSongIds(revised)).toEqual([...getSongIds(playlist), song.id]);
  });

  it('gives a segment tracks at its new tempo', async () => {
    const playlist = setSegmentMusic(await createPlaylist(RIDE), [1], {
      bpm: 100,
    });

    const { tracks } = await applyChange(
      playlist,
      FILL,
      createSongs(5, { bpm: 100 }),
    );

    expect(tracks.slice(2, 4)).toMatchObject([
      { segmentRef: 1, bpm: 100, playDurationS: 200 },
      { segmentRef: 1, bpm: 100, playDurationS: 100 },
    ]);
  });

  it("keeps the other segments' tracks", async () => {
    const ride = await createPlaylist(RIDE);

    const { tracks } = await applyChange(
      setSegmentMusic(ride, [1], { bpm: 100 }),
      FILL,
      createSongs(5, { bpm: 100 }),
    );

    expect(tracks.toSpliced(2, 2)).toEqual(ride.tracks.toSpliced(2, 2));
  });
});

describe('with a Rise from 120 to 156 BPM', () => {
  const request = createRequest({
    shape: { curve: 'rise', startBpm: 120, endBpm: 156 },
    tuning: { toleranceBpm: 1 },
  });
  const tempos = [122, 126, 130, 134, 138, 142, 146, 150, 154];

  async function removeAndFill(positions: number[], songsPerTempo = 2) {
    const source = createMemorySongSource(
      tempos.flatMap(bpm => createSongs(songsPerTempo, { bpm })),
    );
    const playlist = {
      ...request,
      ...(await generatePlaylist(source, request)),
    };
    const excludedSongIds = positions.map(
      position => getSongIds(playlist)[position],
    );
    const revised = await revisePlaylist(source, {
      ...removeTracks(playlist, excludedSongIds),
      change: { type: 'fill' },
      excludedSongIds,
    });
    return { playlist, revised, excludedSongIds };
  }

  it('fills each gap at its position', async () => {
    const { playlist, revised, excludedSongIds } = await removeAndFill([
      1, 3, 4,
    ]);

    expect(
      getSongIds(playlist).filter(
        (id, position) => id !== getSongIds(revised)[position],
      ),
    ).toEqual(excludedSongIds);
  });

  it('keeps the other tracks when no song can fill the gap', async () => {
    const { playlist, revised } = await removeAndFill([1], 1);

    expect(getSongIds(revised)).toEqual(getSongIds(playlist).toSpliced(1, 1));
  });

  it('reports the tolerance of the tracks that stay off the curve', async () => {
    const { revised } = await removeAndFill([1], 1);

    expect(revised.appliedToleranceBpm).toBe(4);
  });
});
