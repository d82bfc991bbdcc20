import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FileCard } from '../../../components/FileCard';
import { TextButton } from '../../../components/TextButton';
import { TransferProgress } from '../../../components/TransferProgress';
import { useStores } from '../../../stores/StoresContext';

/** The file that is being sent, or at which the queue is paused. */
export function UploadQueueCard(): ReactElement | null {
  const { queuedTracks, transfer, cancelQueue, resumeQueue } = useStore(
    useStores().uploadQueue,
  );
  if (queuedTracks.length === 0) {
    return null;
  }
  const waitingCount = queuedTracks.length - 1;
  return (
    <FileCard
      file={queuedTracks[0].file}
      detail={waitingCount > 0 ? `${waitingCount} more waiting` : undefined}
      action={
        <TextButton
          label={waitingCount > 0 ? 'Cancel all' : 'Cancel'}
          onPress={cancelQueue}
        />
      }
    >
      {transfer.status === 'sending' && (
        <TransferProgress fraction={transfer.fraction} />
      )}
      {transfer.status === 'failed' && (
        <ErrorNotice error={transfer.error} onRetry={resumeQueue} />
      )}
    </FileCard>
  );
}
