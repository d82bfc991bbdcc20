import { encodeWav } from './encodeWav';

it('clips samples beyond full scale', () => {
  const wav = encodeWav(Float32Array.of(1.5, -1.5), 8000);

  expect([wav.readInt16LE(44), wav.readInt16LE(46)]).toEqual([32767, -32767]);
});
