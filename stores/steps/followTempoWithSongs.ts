import { chooseNextTrack } from '../../domain/steps/chooseNextTrack';
import {
  listOtherTracks,
  type UserMusic,
} from '../../domain/steps/listOtherTracks';
import type { Track } from '../../model/track';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { AudioResolver } from '../player/AudioResolver';
import type { ListenState } from '../player/ListenState';
import type { ListenStore } from '../player/listenStore';

interface SongSources {
  audioResolver: AudioResolver;
  networkMonitor: NetworkMonitor;
  getUserMusic(playlistId: string | undefined): UserMusic;
}

/** Chooses the next song again whenever the overridden tempo or the current song changes. */
export function followTempoWithSongs(
  listen: ListenStore,
  { audioResolver, networkMonitor, getUserMusic }: SongSources,
): void {
  function isReachable(track: Track): boolean {
    return (
      networkMonitor.isOnline() ||
      audioResolver.countOfflineTracks([track])?.readyCount === 1
    );
  }

  function canPlayInFull(track: Track): boolean {
    return (
      audioResolver.findListenSource(track)?.isPreview === false &&
      isReachable(track)
    );
  }

  function updateNextTrack(
    { playlist, queue, index, nextItem, setNextTrack }: ListenState,
    tempoBpm: number,
  ): void {
    const upcomingTracks = queue
      .slice(index + 1)
      .flatMap(item => item.track ?? [])
      .filter(isReachable);
    if (upcomingTracks.length === 0) {
      return;
    }
    const queuedSongIds = new Set(queue.map(item => item.track?.songId));
    const nextTrack = chooseNextTrack(tempoBpm, upcomingTracks, () =>
      listOtherTracks(getUserMusic(playlist?.id), tempoBpm).filter(
        track => !queuedSongIds.has(track.songId) && canPlayInFull(track),
      ),
    );
    if (nextTrack.songId !== nextItem?.track?.songId) {
      setNextTrack(nextTrack);
    }
  }

  listen.subscribe((state, previousState) => {
    const hasChanged =
      state.tempoOverrideBpm !== previousState.tempoOverrideBpm ||
      state.item?.track?.songId !== previousState.item?.track?.songId;
    if (hasChanged && state.tempoOverrideBpm !== null && state.item?.track) {
      updateNextTrack(state, state.tempoOverrideBpm);
    }
  });
}
