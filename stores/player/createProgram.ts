import { calculateSwingRhythm } from '../../domain/golf/swingTempo';
import {
  applyTrackChoices,
  type TrackChoices,
} from '../../domain/playback/applyTrackChoices';
import type { FindSource } from '../../domain/playback/audioSource';
import { createQueue } from '../../domain/playback/createQueue';
import { listSections } from '../../domain/playback/listSections';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import type { SwingTempo } from '../../model/swing';
import type { ListenSettings } from './listenSettingsStore';
import type { SoundSettings } from './PlaybackEngine';
import type { Program } from './Playhead';

/** Everything that the user has chosen. */
interface ListenChoices {
  playlist: PublicPlaylist;
  mode: PlaybackMode;
  swingOverride: SwingTempo | null;
  trackChoices: TrackChoices;
  settings: ListenSettings;
}

export function createProgram(
  { playlist, mode, swingOverride, trackChoices, settings }: ListenChoices,
  findSource: FindSource,
): Program {
  const queue = createQueue(playlist, mode, settings.isLocked, findSource);
  const targetBpm = swingOverride
    ? calculateSwingRhythm(swingOverride).bpm
    : playlist.targetBpm;
  return {
    mode,
    queue: applyTrackChoices(queue, trackChoices, findSource),
    sections: listSections({ ...playlist, targetBpm }),
  };
}

/** The click fills silence by itself, unless swing cues or another app's music do. */
export function getSoundSettings({
  playlist,
  mode,
  swingOverride,
  settings,
}: ListenChoices): SoundSettings {
  const { isClickOn, areCuesOn, cuePauseS, isCountdownOn, isSpeechOn } =
    settings;
  const swing = swingOverride ?? playlist.swing;
  const cues = swing && areCuesOn ? { swing, pauseS: cuePauseS } : null;
  const defaultClick = cues || mode === 'coach' ? 'never' : 'withoutMusic';
  return {
    click: isClickOn ? 'always' : defaultClick,
    cues,
    isCountdownOn,
    isSpeechOn,
  };
}
