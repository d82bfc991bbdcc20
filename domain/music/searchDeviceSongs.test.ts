import { createDeviceSong } from '../../test/factories/deviceSong';
import { searchDeviceSongs } from './searchDeviceSongs';

const NAMES = { title: 'Overpass', artist: 'Low Gears', workKey: 'overpass' };

it('finds a song by its displayed tempo', () => {
  const songs = [
    createDeviceSong({ ...NAMES, bpm: 169.8 }),
    createDeviceSong({ ...NAMES, bpm: 120 }),
  ];

  expect(searchDeviceSongs(songs, '170')).toMatchObject([{ bpm: 169.8 }]);
});
