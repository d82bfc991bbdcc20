import { describe, expect, it } from 'vitest';
import { DEFAULT_TUNING } from '../../model/tuning';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { createUserMusic } from '../../test/factories/userMusic';
import { listOtherTracks } from './listOtherTracks';

const createDeviceSong = overrides => ({
  ...createSong(overrides),
  problem: null,
  measurement: null,
});

describe('listOtherTracks', () => {
  it('matches songs on the device at their own or double tempo', () => {
    const deviceSongs = [181, 89, 140].map(bpm => createDeviceSong({ bpm }));

    const tracks = listOtherTracks(createUserMusic({ deviceSongs }), 180);

    expect(tracks.map(track => track.matchedBpm)).toEqual([181, 178]);
  });

  it('omits a blocked song', () => {
    const track = createTrack({ bpm: 180 });
    const userMusic = createUserMusic({
      savedPlaylists: [createPlaylist({ tracks: [track] })],
    });
    userMusic.taste.songRatings = {
      [track.songId]: { ...track, verdict: 'blocked' },
    };

    expect(listOtherTracks(userMusic, 180)).toEqual([]);
  });

  it('omits the file of a blocked catalogue song', () => {
    const names = { title: 'Overpass', artist: 'The Low Gears' };
    const song = createSong(names);
    const userMusic = createUserMusic({
      deviceSongs: [createDeviceSong({ ...names, bpm: 180 })],
    });
    userMusic.taste.songRatings = {
      [song.id]: { ...song, verdict: 'blocked' },
    };

    expect(listOtherTracks(userMusic, 180)).toEqual([]);
  });

  it('omits songs that can be explicit when the playlist hides those', () => {
    const userMusic = createUserMusic({
      tuning: { ...DEFAULT_TUNING, hideExplicit: true },
      savedPlaylists: [createPlaylist({ tracks: [createTrack({ bpm: 180 })] })],
      deviceSongs: [createDeviceSong({ bpm: 180, explicit: true })],
    });

    expect(listOtherTracks(userMusic, 180)).toEqual([]);
  });
});
