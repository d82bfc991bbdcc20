import { z } from 'zod';
import { PLAYBACK_MODES } from '../../domain/playback/playbackMode';
import { isRunOrRide } from '../../domain/playlist/TempoTarget';
import { publicPlaylistSchema } from '../../model/playlist';
import { trackSchema } from '../../model/track';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { StoredValue } from '../StoredValue';
import type { AudioResolver } from './AudioResolver';
import type { ListenPlaylist } from './ListenState';
import type { ListenStore, ProgressStore } from './listenStore';

/** A workout that was left for longer has been abandoned. */
const MAX_AGE_MS = 6 * 60 * 60 * 1000;
/** About five seconds. */
const SAVE_TICK_COUNT = 5;

const storedPlaylistSchema = publicPlaylistSchema.extend({ id: z.uuid() });

const storedPositionSchema = z.object({
  savedAtMs: z.number(),
  mode: z.enum(PLAYBACK_MODES),
  sectionIndex: z.int().nonnegative(),
  sectionElapsedS: z.number(),
  isSectionHeld: z.boolean(),
  songId: z.string().optional(),
  songPositionS: z.number(),
  trackChoices: z.array(z.tuple([z.string(), trackSchema])).default([]),
});

/** Stores a run or ride while it plays. The one that the app's last process left is opened again, paused. */
export async function persistWorkout(
  {
    audioResolver,
    keyValueStore,
  }: { audioResolver: AudioResolver; keyValueStore: KeyValueStore },
  listen: ListenStore,
  progress: ProgressStore,
): Promise<void> {
  const storedPlaylist = new StoredValue<ListenPlaylist>(
    keyValueStore,
    'listenPlaylist',
    storedPlaylistSchema,
  );
  const storedPosition = new StoredValue(
    keyValueStore,
    'listenPosition',
    storedPositionSchema,
  );
  let tickCount = 0;
  /** Null unless this browser tab wrote the stored workout. */
  let savedPlaylist: ListenPlaylist | null = null;

  function saveWorkout(): void {
    const { playlist, mode, item, trackChoices, getPosition } =
      listen.getState();
    const position = getPosition();
    if (playlist && isOwnWorkout(playlist) && mode && item && position) {
      if (playlist !== savedPlaylist) {
        storedPlaylist.writeValueIfPossible(playlist);
        savedPlaylist = playlist;
      }
      storedPosition.writeValueIfPossible({
        ...position,
        mode,
        trackChoices: [...trackChoices],
        savedAtMs: Date.now(),
      });
    } else if (savedPlaylist) {
      storedPosition.removeValue();
      storedPlaylist.removeValue();
      savedPlaylist = null;
    }
  }

  const lastPosition = storedPosition.readValue();
  const isRecent =
    lastPosition && Date.now() - lastPosition.savedAtMs < MAX_AGE_MS;
  const lastPlaylist = isRecent && storedPlaylist.readValue();

  storedPlaylist.subscribeToExternalChanges(() => {
    savedPlaylist = null;
  });
  listen.subscribe(saveWorkout);
  progress.subscribe(() => {
    tickCount += 1;
    if (tickCount % SAVE_TICK_COUNT === 0) {
      saveWorkout();
    }
  });

  if (lastPlaylist) {
    // The library decides which songs have audio.
    await audioResolver.loadLibrary();
    if (!listen.getState().playlist) {
      listen
        .getState()
        .restorePlaylist(
          lastPlaylist,
          lastPosition.mode,
          lastPosition,
          new Map(lastPosition.trackChoices),
        );
    }
  }
}

function isOwnWorkout(playlist: ListenPlaylist): boolean {
  return isRunOrRide(playlist) && playlist.id !== undefined;
}
