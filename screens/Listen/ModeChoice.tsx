import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  getAudioAvailability,
  type PlaybackMode,
} from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import { ExportSheet } from '../Export/ExportSheet';

interface ModeChoiceProps {
  playlist: PublicPlaylist;
  onSelect(mode: PlaybackMode): void;
}

/** Asks how to play a playlist that has no audio, or that has segments and only previews. */
export function ModeChoice({
  playlist,
  onSelect,
}: ModeChoiceProps): ReactElement {
  const [isExportOpen, setIsExportOpen] = useState(false);

  if (getAudioAvailability(playlist) !== 'none') {
    const activity = playlist.mode === 'ride' ? 'ride' : 'workout';
    return (
      <EmptyState
        illustration="timer-music-outline"
        title="Previews only"
        message={`Follow the ${activity} in real time, with the click after each preview, or hear the previews back to back.`}
      >
        <Button
          label={`Follow the ${activity}`}
          icon="play"
          variant="primary"
          onPress={() => onSelect('segmentClock')}
        />
        <Button
          label="Quick pass"
          icon="fast-forward"
          onPress={() => onSelect('sequence')}
        />
      </EmptyState>
    );
  }

  const soundName = playlist.swing ? 'swing cues' : 'the click';
  return (
    <EmptyState
      illustration="music-off"
      title="These songs can't play here"
      message={`Export them to your streaming service, or keep the tempo with ${soundName}.`}
    >
      <Button
        label="Export"
        icon="export-variant"
        variant="primary"
        onPress={() => setIsExportOpen(true)}
      />
      <Button
        label={`Play ${soundName}`}
        icon="metronome"
        onPress={() => onSelect('clickOnly')}
      />
      {isExportOpen && (
        <ExportSheet
          playlist={playlist}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </EmptyState>
  );
}
