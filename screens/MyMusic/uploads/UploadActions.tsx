import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button, ButtonRow } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { SeedChip } from '../../../components/SeedChip';
import { useToasts } from '../../../components/useToasts';
import { getErrorMessage } from '../../../model/errors';
import type { Upload } from '../../../model/upload';
import { useDeleteUpload } from '../../../stores/bpm/uploadQueries';
import { AddToPlaylistButton } from '../../PlaylistDetail/AddToPlaylistButton';
import { EditUploadSheet } from './EditUploadSheet';

/** The content of an expanded upload. */
export function UploadActions({ upload }: { upload: Upload }): ReactElement {
  const { showToast } = useToasts();
  const { song } = upload;
  const deletion = useDeleteUpload();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function deleteSong(): Promise<void> {
    try {
      await deletion.mutateAsync(song.id);
      showToast(`Deleted “${song.title}”`);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <>
      {!song.isPlaylistEligible && (
        <Notice message="Not used in playlists, which take music from 1 to 10 minutes long." />
      )}
      <ButtonRow>
        <SeedChip songId={song.id} />
        <EditButtons>
          <Button grow label="Edit song" onPress={() => setOpenSheet('edit')} />
          <IconButton
            variant="danger"
            icon="trash-can-outline"
            label={`Delete ${song.title}`}
            disabled={deletion.isPending}
            onPress={() => setOpenSheet('delete')}
          />
        </EditButtons>
        <AddToPlaylistButton song={song} />
      </ButtonRow>
      {openSheet === 'edit' && (
        <EditUploadSheet upload={upload} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this song?"
          message={`“${song.title}” will no longer play in your playlists. Your original file isn't touched.`}
          confirmLabel="Delete"
          onConfirm={deleteSong}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** These wrap to a second line together. */
const EditButtons = styled(ButtonRow)`
  flex-grow: 1;
`;
