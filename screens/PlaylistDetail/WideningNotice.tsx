import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatMinutes } from '../../domain/format/time';
import { canLockWidenedTracks } from '../../domain/playback/canLockWidenedTracks';
import { getAppliedToleranceBpm } from '../../domain/playlist/tempoOffsets';
import { getRequiredDurationS } from '../../domain/playlist/TempoTarget';
import type { Playlist } from '../../model/playlist';
import { useAudioResolver } from '../../stores/player/useAudioResolver';
import { useStores } from '../../stores/StoresContext';

/** States a widened tolerance. It is a warning unless Lock to target closes the gap. */
export function WideningNotice({
  playlist,
}: {
  playlist: Playlist;
}): ReactElement | null {
  const isLocked = useStore(
    useStores().player.settings,
    state => state.isLocked,
  );
  const canLock = useAudioResolver(({ findListenSource }) =>
    canLockWidenedTracks(playlist, findListenSource),
  );
  const toleranceBpm = getAppliedToleranceBpm(playlist);
  if (toleranceBpm <= playlist.tuning.toleranceBpm) {
    return null;
  }
  const message = `Widened to ±${toleranceBpm} BPM to fill ${formatMinutes(getRequiredDurationS(playlist))}.`;
  return isLocked && canLock ? (
    <Notice
      icon="lock-outline"
      message={message}
      detail="Lock to target plays these songs on tempo."
    />
  ) : (
    <Notice tone="warning" message={message} />
  );
}
