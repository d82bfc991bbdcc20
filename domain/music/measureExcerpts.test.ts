import { synthesizeMusic } from '../../test/audio/synthesizeMusic';
import { measureAudio } from './measureAudio';
import { measureExcerpts } from './measureExcerpts';

it('finds the tempo of a song whose first half has no beat', async () => {
  const samples = synthesizeMusic({ bpm: 128, durationS: 120 });
  samples.fill(0, 0, samples.length / 2);

  const { tempo } = await measureExcerpts([samples], async excerpt =>
    measureAudio(excerpt),
  );

  expect(tempo?.bpm).toBeCloseTo(128, 0);
});
