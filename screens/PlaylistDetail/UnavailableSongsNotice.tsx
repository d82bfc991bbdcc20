import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { describeUnavailableSongs } from '../../domain/format/unavailableSongText';
import { UNAVAILABLE_REASONS } from '../../domain/playback/audioSource';
import type { Track } from '../../model/track';
import type { Navigation } from '../../navigation/routes';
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
  const navigation = useNavigation<Navigation>();
  const trackReasons = useAudioResolver(({ findUnavailableReason }) =>
    tracks.map(findUnavailableReason),
  );
  // Replacing every song would discard the playlist on the device that can play it.
  const isEveryFileAbsent = trackReasons.every(
    reason => reason === 'otherDevice' || reason === 'fileProblem',
  );
  const addAction = {
    label: 'Add files',
    onPress: () => navigation.navigate('MyMusic'),
  };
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
              action={
                isEveryFileAbsent
                  ? addAction
                  : { label: 'Replace', onPress: () => onReplace(songIds) }
              }
            />
          );
        },
      )}
    </>
  );
}
