import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { DeviceSong } from '../../../model/deviceSong';
import type { UploadCorrection } from '../../../model/upload';
import { useStores } from '../../../stores/StoresContext';
import { EditSongSheet } from '../EditSongSheet';

interface EditDeviceSongSheetProps {
  song: DeviceSong;
  onClose(): void;
}

/** The correction is stored in the library. The file's tags do not change. */
export function EditDeviceSongSheet({
  song,
  onClose,
}: EditDeviceSongSheetProps): ReactElement {
  const { correctSong } = useStores().deviceMusic.getState();
  const correction = useMutation({
    mutationFn: (changes: UploadCorrection) => correctSong(song.id, changes),
  });
  return (
    <EditSongSheet
      song={song}
      measuredBpm={song.measurement?.bpm ?? null}
      correction={correction}
      onClose={onClose}
    />
  );
}
