import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FileCard } from '../../../components/FileCard';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { getErrorMessage, hasErrorCode } from '../../../model/errors';
import type { RejectedTrack } from '../../../stores/bpm/uploadQueueStore';
import { useStores } from '../../../stores/StoresContext';
import { TrackBpmSheet } from './TrackBpmSheet';

/** The files that were not added, each with its reason. */
export function RejectedTrackList(): ReactElement {
  const rejectedTracks = useStore(
    useStores().uploadQueue,
    state => state.rejectedTracks,
  );
  return (
    <>
      {rejectedTracks.map(track => (
        <RejectedTrackCard key={track.id} track={track} />
      ))}
    </>
  );
}

function RejectedTrackCard({ track }: { track: RejectedTrack }): ReactElement {
  const { dismissTrack, requeueTrack } = useStores().uploadQueue.getState();
  const [isEnteringBpm, setIsEnteringBpm] = useState(false);
  const { file, error } = track;
  return (
    <FileCard
      file={file}
      detail="Not added"
      action={
        <IconButton
          icon="close"
          color="textSecondary"
          label={`Dismiss ${file.name}`}
          onPress={() => dismissTrack(track)}
        />
      }
    >
      {hasErrorCode(error, 'no_steady_beat') ? (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: 'Enter BPM', onPress: () => setIsEnteringBpm(true) }}
        />
      ) : (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      {isEnteringBpm && (
        <TrackBpmSheet
          trackName={file.name}
          onSave={bpm => requeueTrack(track, bpm)}
          onClose={() => setIsEnteringBpm(false)}
        />
      )}
    </FileCard>
  );
}
