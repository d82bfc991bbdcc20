import { useState, type ReactElement } from 'react';
import { useToasts } from '../../components/useToasts';
import type { ExportJob } from '../../model/export';
import type { ExportRecord } from '../../stores/export/exportRecord';
import { useStores } from '../../stores/StoresContext';
import { usePlaylist } from '../../stores/usePlaylist';
import { ExportSheet } from './ExportSheet';
import { describeOutcome } from './exportText';
import { JobWatchers } from './JobWatchers';

/** Announces on any screen how an export ended, with a toast that opens its sheet. */
export function ExportHost(): ReactElement {
  const { showToast } = useToasts();
  const { draft, shelf } = useStores();
  const [selection, setSelection] = useState<{
    playlistId: string;
    jobId: string;
  } | null>(null);
  const openPlaylist = usePlaylist(selection?.playlistId);

  function hasPlaylist(playlistId: string): boolean {
    return (
      playlistId === draft.getState().playlist?.id ||
      playlistId in shelf.getState().playlists
    );
  }

  function announceOutcome(
    job: ExportJob,
    { playlistId, title }: ExportRecord,
  ): void {
    const action =
      playlistId !== null && hasPlaylist(playlistId)
        ? {
            label: 'View',
            onPress: () => setSelection({ playlistId, jobId: job.id }),
          }
        : undefined;
    showToast(describeOutcome(job, title), action);
  }

  return (
    <>
      <JobWatchers onJobEnd={announceOutcome} />
      {openPlaylist && (
        <ExportSheet
          playlist={openPlaylist}
          initialJobId={selection?.jobId}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
