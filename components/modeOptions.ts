import { modeSchema, type Mode } from '../model/playlist';
import type { IconName } from './Icon';

export const MODE_LABELS: Record<Mode, string> = {
  tempo: 'Tempo',
  run: 'Run',
  golf: 'Golf',
  ride: 'Ride',
};

export const MODE_ICONS: Record<Mode, IconName> = {
  tempo: 'metronome',
  run: 'run',
  golf: 'golf',
  ride: 'bike',
};

export const MODE_OPTIONS = modeSchema.options.map(mode => ({
  value: mode,
  label: MODE_LABELS[mode],
  icon: MODE_ICONS[mode],
}));
