import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format/numbers';
import { calculateLockRate } from '../../domain/playback/createQueue';
import { hasSongs } from '../../domain/playback/playbackMode';
import { NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import type { PublicPlaylist } from '../../model/playlist';
import type { ListenSettings } from '../../stores/player/listenSettingsStore';
import type { ListenState } from '../../stores/player/ListenState';
import { useStores } from '../../stores/StoresContext';

/** Long enough to read after a switch to the music app and back. */
const COACH_HINT_DURATION_S = 30;

/** Explains the most important reason why playback differs from the playlist, if there is one. */
export function PlaybackNotice({
  playlist,
}: {
  playlist: PublicPlaylist;
}): ReactElement | null {
  const { player } = useStores();
  const listen = useStore(player.listen);
  const settings = useStore(player.settings);
  const isSectionStart = useStore(
    player.progress,
    ({ sectionElapsedS }) => sectionElapsedS < COACH_HINT_DURATION_S,
  );
  const warning = getWarning(listen);
  if (warning) {
    return <Notice tone="warning" message={warning} />;
  }
  if (
    listen.mode === 'coach' &&
    listen.section?.startS === 0 &&
    isSectionStart
  ) {
    return <Notice message="Now play your music in its own app." />;
  }
  const hint = getHint(playlist, listen, settings);
  return hint ? <Notice message={hint} /> : null;
}

function getWarning({
  isOutputBusy,
  clipStatus,
  skippedItems,
}: ListenState): string | null {
  if (isOutputBusy) {
    return 'A call or another app is using the sound. Press Play when it ends.';
  }
  if (clipStatus === 'offline') {
    return `${NEEDS_CONNECTION_MESSAGE}. The beat carries on until the music is back.`;
  }
  if (clipStatus === 'failed') {
    return "Couldn't play this song, so the click fills in.";
  }
  if (skippedItems.length === 1) {
    return `Couldn't play “${skippedItems[0].track?.title}”, so it was skipped.`;
  }
  return skippedItems.length > 1
    ? `Couldn't play ${skippedItems.length} songs, so they were skipped.`
    : null;
}

function getHint(
  playlist: PublicPlaylist,
  listen: ListenState,
  { isLocked, isClickOn, areCuesOn }: ListenSettings,
): string | null {
  const omittedCount = playlist.tracks.length - listen.queue.length;
  if (hasSongs(listen.mode) && listen.index === 0 && omittedCount > 0) {
    const hasOwnSongs = playlist.tracks.some(track => track.isPrivate);
    return `Skipping ${formatCount(omittedCount, 'song')} ${hasOwnSongs ? "that can't play here" : 'with no preview'}.`;
  }
  const { item } = listen;
  if (!item?.track || !listen.hasMusic) {
    return null;
  }
  const { matchedBpm } = item.track;
  const targetBpm = Math.round(listen.tempoOverrideBpm ?? item.targetBpm);
  const nearestBpm = matchedBpm * calculateLockRate(matchedBpm, targetBpm);
  if (isLocked && Math.round(nearestBpm) !== targetBpm) {
    return `This is as close to ${targetBpm} BPM as this song goes.`;
  }
  const hasCues = playlist.swing !== null && areCuesOn;
  return listen.isPhaseUnknown && (hasCues || isClickOn)
    ? `On this song, the ${hasCues ? 'cues' : 'click'} may fall between the beats.`
    : null;
}
