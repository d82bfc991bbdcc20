import { createRequire } from 'node:module';
import { runInThisContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { measureAudio } from '../../domain/music/measureAudio';
import { synthesizeMusic } from '../audio/synthesizeMusic';

/** Returns the worklet as the phone bundle defines it. */
function compileWorklet() {
  const { code } = transformFileSync('native/music/measureAudioWorklet.ts')!;
  const exports = {};
  runInThisContext(`(exports, require) => { ${code} }`)(
    exports,
    createRequire(import.meta.url),
  );
  return exports.measureAudioWorklet;
}

it('gives the worklet all the code of measureAudio', () => {
  const channels = [synthesizeMusic()];

  // A worklet runtime evaluates this text, and can reach no module.
  const isolatedWorklet = runInThisContext(
    `(${compileWorklet().__initData.code})`,
  );

  expect(isolatedWorklet(channels)).toEqual(measureAudio(channels));
});
