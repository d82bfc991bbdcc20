import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToasts } from '../../../components/useToasts';
import { formatCount } from '../../../domain/format/numbers';
import type { DeviceSong } from '../../../model/deviceSong';
import { getErrorMessage } from '../../../model/errors';
import { useStores } from '../../../stores/StoresContext';

interface RemoveSongsSheetProps {
  songs: DeviceSong[];
  onClose(): void;
}

export function RemoveSongsSheet({
  songs,
  onClose,
}: RemoveSongsSheetProps): ReactElement {
  const { showToast } = useToasts();
  const { deviceMusic, player } = useStores();
  const isSingle = songs.length === 1;
  const name = isSingle
    ? `“${songs[0].title}”`
    : formatCount(songs.length, 'song');

  async function removeSongs(): Promise<void> {
    player.preview.getState().stopSound();
    try {
      await deviceMusic.getState().removeSongs(songs);
      showToast(`Removed ${name}`);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <ConfirmSheet
      title={isSingle ? 'Remove this song?' : 'Remove these songs?'}
      message={`${name} will no longer play in your playlists. Your original files aren't touched.`}
      confirmLabel="Remove"
      onConfirm={removeSongs}
      onClose={onClose}
    />
  );
}
