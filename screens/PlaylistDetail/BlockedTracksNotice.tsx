import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatTracks } from '../../domain/format/playlistEditText';
import { createBlockPredicate } from '../../domain/taste/createBlockPredicate';
import type { Track } from '../../model/track';
import { useStores } from '../../stores/StoresContext';

interface BlockedTracksNoticeProps {
  tracks: Track[];
  onReplace(songIds: string[]): void;
}

/** Offers to replace the tracks whose song or artist the user has blocked since they were generated. */
export function BlockedTracksNotice({
  tracks,
  onReplace,
}: BlockedTracksNoticeProps): ReactElement | null {
  const taste = useStore(useStores().taste);
  const blockedTracks = useMemo(() => {
    const isBlocked = createBlockPredicate(taste);
    return tracks.filter(
      track => track.reason?.type !== 'addedByUser' && isBlocked(track),
    );
  }, [taste, tracks]);
  if (blockedTracks.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="cancel"
      message={`${formatTracks(blockedTracks)} here ${blockedTracks.length === 1 ? 'is' : 'are'} now blocked.`}
      action={{
        label: 'Replace',
        onPress: () => onReplace(blockedTracks.map(({ songId }) => songId)),
      }}
    />
  );
}
