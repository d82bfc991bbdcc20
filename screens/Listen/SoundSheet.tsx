import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import {
  hasSongs,
  type AudioAvailability,
  type PlaybackMode,
} from '../../domain/playback/playbackMode';
import { getSegments } from '../../domain/playlist/TempoTarget';
import { isRunningPlaylist } from '../../domain/steps/stepTempo';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Column, Divider } from '../../theme/layout';

interface ModeOption {
  mode: PlaybackMode;
  label: string;
  detail?: string;
}

const MODES_WITHOUT_SONGS: ModeOption[] = [
  {
    mode: 'coach',
    label: 'Coach over my music',
    detail: 'Your music app keeps playing',
  },
  { mode: 'clickOnly', label: 'No music' },
];

interface SoundSheetProps {
  playlist: PublicPlaylist;
  onClose(): void;
}

export function SoundSheet({
  playlist,
  onClose,
}: SoundSheetProps): ReactElement {
  const { player, steps } = useStores();
  const isCadenceOn = useStore(steps, state => state.isCadenceOn);
  const { availability, mode, selectMode } = useStore(player.listen);
  const { changeSettings, ...settings } = useStore(player.settings);
  const hasSegments = getSegments(playlist) !== null;
  const options = [
    ...listSongModes(availability, hasSegments),
    ...MODES_WITHOUT_SONGS,
  ];
  return (
    <Sheet title="Sound" onClose={onClose}>
      <Column role="radiogroup" aria-label="What to play">
        {options.map(option => (
          <ListRow
            key={option.mode}
            label={option.label}
            detail={option.detail}
            isSelected={option.mode === mode}
            onPress={() => selectMode(option.mode)}
          />
        ))}
      </Column>
      <Divider />
      <Column>
        {hasSegments && (
          <>
            <SwitchRow
              label="Spoken cues"
              detail="Each section and its note"
              value={settings.isSpeechOn}
              onChange={isSpeechOn => changeSettings({ isSpeechOn })}
            />
            <SwitchRow
              label="Countdown"
              detail="Three tones before each section"
              value={settings.isCountdownOn}
              onChange={isCountdownOn => changeSettings({ isCountdownOn })}
            />
          </>
        )}
        <SwitchRow
          label="Click"
          detail="A metronome over the music"
          value={settings.isClickOn}
          onChange={isClickOn => changeSettings({ isClickOn })}
        />
        {hasSongs(mode) && (
          <SwitchRow
            label="Lock to target"
            detail="Plays each song at the exact tempo"
            value={settings.isLocked}
            onChange={isLocked => changeSettings({ isLocked })}
          />
        )}
        {isRunningPlaylist(playlist) && (
          <SwitchRow
            label="Steps"
            detail="Your live cadence beside the target"
            value={isCadenceOn}
            onChange={value =>
              steps.getState().changeSettings({ isCadenceOn: value })
            }
          />
        )}
      </Column>
    </Sheet>
  );
}

function listSongModes(
  availability: AudioAvailability,
  hasSegments: boolean,
): ModeOption[] {
  if (availability === 'none') {
    return [];
  }
  if (availability === 'previews' && hasSegments) {
    return [
      {
        mode: 'segmentClock',
        label: 'Real time',
        detail: 'Each preview, then the click',
      },
      {
        mode: 'sequence',
        label: 'Quick pass',
        detail: 'The previews back to back',
      },
    ];
  }
  return [{ mode: hasSegments ? 'segmentClock' : 'sequence', label: 'Songs' }];
}
