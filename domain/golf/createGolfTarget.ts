import {
  playlistTargetSchema,
  type PlaylistTarget,
} from '../../model/playlist';
import type { SwingTempo } from '../../model/swing';
import type { SwingPreset } from './swingPresets';
import { calculateSwingRhythm } from './swingTempo';
import { KIND_NOUNS, PRESET_NAMES } from './swingText';

/** `preset` names the playlist, and is null for the user's own swing. */
export function createGolfTarget(
  swing: SwingTempo,
  preset: SwingPreset | null,
  durationS: number,
): PlaylistTarget & { title: string } {
  const target = playlistTargetSchema.parse({
    mode: 'golf',
    targetBpm: calculateSwingRhythm(swing).bpm,
    swing,
    durationS,
  });
  const title = `${preset ? PRESET_NAMES[preset] : 'My'} ${KIND_NOUNS[swing.kind]}`;
  return { ...target, title };
}
