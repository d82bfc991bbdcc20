import type { ReactElement } from 'react';
import type { Upload } from '../../../model/upload';
import { useCorrectUpload } from '../../../stores/bpm/uploadQueries';
import { EditSongSheet } from '../EditSongSheet';

interface EditUploadSheetProps {
  upload: Upload;
  onClose(): void;
}

export function EditUploadSheet({
  upload: { song, measuredBpm },
  onClose,
}: EditUploadSheetProps): ReactElement {
  const correction = useCorrectUpload(song.id);
  return (
    <EditSongSheet
      song={song}
      measuredBpm={measuredBpm}
      correction={correction}
      onClose={onClose}
    />
  );
}
