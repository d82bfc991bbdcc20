import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format/numbers';
import { formatMinutes } from '../../domain/format/time';
import {
  getRequiredDurationS,
  RUN_MARGIN_S,
} from '../../domain/playlist/TempoTarget';
import { getShortfallS } from '../../domain/playlist/trackLayout';
import type { Playlist } from '../../model/playlist';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import type { Navigation } from '../../navigation/routes';

interface PlaylistNoticesProps {
  playlist: Playlist;
  isFilling: boolean;
  onFill(): void;
}

/** States a widened tolerance, and the time that the playlist lacks. */
export function PlaylistNotices({
  playlist,
  isFilling,
  onFill,
}: PlaylistNoticesProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { id, tracks, tuning, blockedSongCount } = playlist;
  const appliedToleranceBpm =
    playlist.appliedToleranceBpm ?? tuning.toleranceBpm;
  const shortfallMin = isFilling
    ? 0
    : Math.ceil(getShortfallS(playlist, tracks) / 60);
  const shortfallText = `${formatMinutes(shortfallMin * 60)} short of ${describeRequiredLength(playlist)}.`;

  if (shortfallMin > 0 && playlist.shortfallS > 0) {
    const filterText = tuning.privateSongsOnly ? ' My music only is on.' : '';
    const spacingText =
      blockedSongCount > 0
        ? ` Keeping each artist's songs apart left out ${formatCount(blockedSongCount, 'song')}.`
        : '';
    return (
      <Notice
        tone="warning"
        message={`Only ${formatCount(tracks.length, 'song')} found; widen genres`}
        detail={`Even at ±${MAX_TOLERANCE_BPM} BPM, this is ${shortfallText}${spacingText}${filterText}`}
        action={{
          label: 'Tune',
          onPress: () => navigation.navigate('Tuning', { playlistId: id }),
        }}
      />
    );
  }
  return (
    <>
      {appliedToleranceBpm > tuning.toleranceBpm && (
        <Notice
          tone="warning"
          message={`Widened to ±${appliedToleranceBpm} BPM to fill ${formatMinutes(getRequiredDurationS(playlist))}.`}
        />
      )}
      {shortfallMin > 0 && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={shortfallText}
          action={{ label: 'Add songs', onPress: onFill }}
        />
      )}
    </>
  );
}

function describeRequiredLength(playlist: Playlist): string {
  switch (playlist.mode) {
    case 'run':
      return `your run plus ${formatMinutes(RUN_MARGIN_S)}`;
    case 'ride':
      return 'your ride';
    default:
      return formatMinutes(getRequiredDurationS(playlist));
  }
}
