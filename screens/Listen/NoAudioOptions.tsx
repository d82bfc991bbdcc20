import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import { ExportSheet } from '../Export/ExportSheet';

interface NoAudioOptionsProps {
  playlist: PublicPlaylist;
  onSelect(mode: PlaybackMode): void;
}

/** The next steps for a playlist of which no song plays. */
export function NoAudioOptions({
  playlist,
  onSelect,
}: NoAudioOptionsProps): ReactElement {
  const [isExportOpen, setIsExportOpen] = useState(false);
  const soundName = playlist.swing ? 'swing cues' : 'the click';
  const canExport = playlist.tracks.some(track => !track.isPrivate);
  const suggestion = canExport
    ? 'Export them to your streaming service'
    : 'Add their files to My music';
  return (
    <EmptyState
      illustration="music-off"
      title="These songs can't play here"
      message={`${suggestion}. Instep can coach you over any music app, or keep the tempo with ${soundName}.`}
    >
      {canExport && (
        <Button
          label="Export"
          icon="export-variant"
          variant="primary"
          onPress={() => setIsExportOpen(true)}
        />
      )}
      <Button
        label="Coach over my music"
        icon="account-voice"
        onPress={() => onSelect('coach')}
      />
      <Button
        label={`Play ${soundName}`}
        icon="metronome"
        variant={canExport ? undefined : 'primary'}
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
