import type { UserMusic } from '../../domain/steps/listOtherTracks';
import type { BuildStore } from '../buildStore';
import type { DraftStore } from '../draftStore';
import type { DeviceMusicStore } from '../music/deviceMusicStore';
import type { ShelfStore } from '../sync/shelfStore';
import type { TasteStore } from '../taste/tasteStore';

interface MusicSources {
  build: BuildStore;
  deviceMusic: DeviceMusicStore;
  draft: DraftStore;
  shelf: ShelfStore;
  taste: TasteStore;
}

/** A shared playlist has neither `playlistId` nor tuning, so it takes the tuning of the Build screen. */
export function getUserMusic(
  { build, deviceMusic, draft, shelf, taste }: MusicSources,
  playlistId: string | undefined,
): UserMusic {
  const savedPlaylists = Object.values(shelf.getState().playlists);
  const playlist = [draft.getState().playlist, ...savedPlaylists].find(
    candidate => candidate?.id === playlistId,
  );
  return {
    savedPlaylists,
    deviceSongs: deviceMusic.getState().songs,
    taste: taste.getState(),
    tuning: playlist?.tuning ?? build.getState().settings.tuning,
  };
}
