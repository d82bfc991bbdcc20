import type { AudioMeasurement } from '../../domain/music/measureAudio';

/** scripts/inlineAnalysisPlugin.cjs replaces the call with that module and all that it imports. */
declare function inlineAnalysisModule(): typeof import('../../domain/music/measureAudio');

export function measureAudioWorklet(
  channels: Float32Array[],
): AudioMeasurement {
  'worklet';
  return inlineAnalysisModule().measureAudio(channels);
}
