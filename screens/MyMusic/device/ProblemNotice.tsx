import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { formatCount } from '../../../domain/format/numbers';
import { isRemovableSong } from '../../../domain/music/deviceSongStatus';
import type { DeviceSong } from '../../../model/deviceSong';

interface ProblemNoticeProps {
  songs: DeviceSong[];
  /** True while the list shows `songs` in place of the playable ones. */
  isReviewing: boolean;
  /** Absent when there is no playable song to show. */
  onToggle?(): void;
  onRemove(songs: DeviceSong[]): void;
}

/** Counts the files that cannot be played, and leads to their reasons. */
export function ProblemNotice({
  songs,
  isReviewing,
  onToggle,
  onRemove,
}: ProblemNoticeProps): ReactElement | null {
  if (songs.length === 0) {
    return null;
  }
  const removableSongs = songs.filter(isRemovableSong);
  return (
    <>
      <Notice
        tone="warning"
        icon="file-alert-outline"
        message={`${formatCount(songs.length, 'file')} can't be played`}
        action={
          onToggle && {
            label: isReviewing ? 'Done' : 'See why',
            onPress: onToggle,
          }
        }
      />
      {isReviewing && removableSongs.length > 1 && (
        <TextButton
          label={`Remove ${formatCount(removableSongs.length, 'song')}`}
          onPress={() => onRemove(removableSongs)}
        />
      )}
    </>
  );
}
