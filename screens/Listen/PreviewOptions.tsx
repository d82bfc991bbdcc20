import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';

interface PreviewOptionsProps {
  playlist: PublicPlaylist;
  onSelect(mode: PlaybackMode): void;
}

/** Asks how to play a playlist that has segments and only previews. */
export function PreviewOptions({
  playlist,
  onSelect,
}: PreviewOptionsProps): ReactElement {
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
      <Button
        label="Coach over my music"
        icon="account-voice"
        onPress={() => onSelect('coach')}
      />
    </EmptyState>
  );
}
