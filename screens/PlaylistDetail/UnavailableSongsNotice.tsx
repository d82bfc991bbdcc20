import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { describeUnavailableSongs } from '../../domain/format/unavailableSongText';
import { UNAVAILABLE_REASONS } from '../../domain/playback/audioSource';
import type { Track } from '../../model/track';
import { useAudioResolver } from '../../stores/player/useAudioResolver';

interface UnavailableSongsNoticeProps {
  tracks: Track[];
  onReplace(songIds: string[]): void;
}

/** Says where the user's own songs are when this device cannot play them. */
export function UnavailableSongsNotice({
  tracks,
  onReplace,
}: UnavailableSongsNoticeProps): ReactElement {
  const trackReasons = useAudioResolver(({ findUnavailableReason }) =>
    tracks.map(findUnavailableReason),
  );
  return (
    <>
      {UNAVAILABLE_REASONS.filter(reason => trackReasons.includes(reason)).map(
        reason => {
          const songIds = tracks
            .filter((_track, index) => trackReasons[index] === reason)
            .map(({ songId }) => songId);
          return (
            <Notice
              key={reason}
              tone="warning"
              icon="music-note-off"
              {...describeUnavailableSongs(reason, songIds.length)}
              action={{ label: 'Replace', onPress: () => onReplace(songIds) }}
            />
          );
        },
      )}
    </>
  );
}
