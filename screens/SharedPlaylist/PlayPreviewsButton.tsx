import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import type { PublicPlaylist } from '../../model/playlist';
import { selectIsActive } from '../../stores/player/PlaybackState';
import { useStores } from '../../stores/StoresContext';

/** Starts, pauses and resumes `playlist` without opening Listen. */
export function PlayPreviewsButton({
  playlist,
}: {
  playlist: PublicPlaylist;
}): ReactElement {
  const listen = useStore(useStores().player.listen);
  const isInPlayer = listen.playlist === playlist && listen.item !== null;
  const isPlaying = isInPlayer && selectIsActive(listen);

  function togglePlayback(): void {
    if (isPlaying) {
      listen.pausePlayback();
    } else if (isInPlayer) {
      listen.resumePlayback();
    } else {
      listen.startPlaylist(playlist, 'sequence');
    }
  }

  return (
    <Button
      grow
      variant="primary"
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause previews' : 'Play previews'}
      onPress={togglePlayback}
    />
  );
}
