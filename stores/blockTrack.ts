import {
  describeReplacement,
  formatTracks,
} from '../domain/format/playlistEditText';
import {
  getAddedTracks,
  type PlaylistEdit,
} from '../domain/playlist/PlaylistEdit';
import { removeSongs } from '../domain/playlist/removeSongs';
import { creditsArtist } from '../domain/song/creditedArtists';
import { hasErrorCode } from '../model/errors';
import type { Artist } from '../model/song';
import type { Track } from '../model/track';
import type { ListenStore } from './player/listenStore';
import type { Player } from './player/Player';
import type { PlaylistEditor } from './PlaylistEditor';
import { StorageFullError } from './sync/StorageFullError';
import type { TasteStore } from './taste/tasteStore';

interface BlockStores {
  playlistEditor: PlaylistEditor;
  player: Pick<Player, 'listen'>;
  taste: TasteStore;
}

export interface BlockRequest {
  /** Undefined for a shared playlist. */
  playlistId: string | undefined;
  track: Track;
  /** Null blocks only the song. */
  artist: Artist | null;
}

export interface BlockResult {
  message: string;
  undoBlock(): void;
}

/** Blocks a song or an artist, and replaces their tracks. If the request fails, the tracks are only removed. */
export async function blockTrack(
  { playlistEditor, player, taste }: BlockStores,
  { playlistId, track, artist }: BlockRequest,
): Promise<BlockResult> {
  const { rateArtist, rateSong } = taste.getState();
  const undoRating = artist
    ? rateArtist(artist, 'blocked')
    : rateSong({ ...track, id: track.songId }, 'blocked');
  if (!undoRating) {
    throw new StorageFullError();
  }
  const blockText = artist ? `Blocked ${artist.name}` : 'Song blocked';
  const playlist = playlistId ? playlistEditor.findPlaylist(playlistId) : null;
  const tracks = (playlist?.tracks ?? []).filter(
    other =>
      other.songId === track.songId ||
      (artist && creditsArtist(other, artist.id)),
  );
  const staysInQueue =
    tracks.length === 0 || isChosenTrack(player.listen, track);
  if (staysInQueue && isCurrentTrack(player.listen, track)) {
    player.listen.getState().skipToNext();
  }
  if (!playlist || tracks.length === 0) {
    return { message: blockText, undoBlock: undoRating };
  }

  const wasCurrent =
    player.listen.getState().playlist?.id === playlist.id &&
    isCurrentTrack(player.listen, track);
  const { edit, message } = await replaceOrRemoveTracks(
    playlistEditor,
    playlist.id,
    tracks,
  );
  if (wasCurrent) {
    playReplacement(player.listen, edit, track);
  }
  return {
    message: `${blockText}. ${message}`,
    undoBlock() {
      undoRating();
      playlistEditor.undoEdits([edit]);
    },
  };
}

async function replaceOrRemoveTracks(
  editor: PlaylistEditor,
  playlistId: string,
  tracks: Track[],
): Promise<{ edit: PlaylistEdit; message: string }> {
  const songIds = tracks.map(({ songId }) => songId);
  try {
    const edit = await editor.replaceSongs(playlistId, songIds);
    return { edit, message: describeReplacement(songIds, edit) };
  } catch (error) {
    const reason = hasErrorCode(error, 'network_unavailable')
      ? 'A replacement needs connection.'
      : "Couldn't get a replacement.";
    return {
      edit: editor.editPlaylist(playlistId, playlist =>
        removeSongs(playlist, songIds),
      ),
      message: `Removed ${formatTracks(tracks)}. ${reason}`,
    };
  }
}

function isCurrentTrack(listen: ListenStore, { songId }: Track): boolean {
  return listen.getState().item?.track?.songId === songId;
}

/** A track that was chosen for the runner's tempo is in the queue whether or not the playlist has it. */
function isChosenTrack(listen: ListenStore, { songId }: Track): boolean {
  return [...listen.getState().trackChoices.values()].some(
    track => track.songId === songId,
  );
}

/** A sequence continues with the next remaining song, which would omit the replacement. */
function playReplacement(
  listen: ListenStore,
  edit: PlaylistEdit,
  { position }: Track,
): void {
  const { mode, queue, skipToIndex } = listen.getState();
  const replacement = getAddedTracks(edit).find(
    track => track.position === position,
  );
  const index = queue.findIndex(
    ({ track }) => replacement && track?.songId === replacement.songId,
  );
  if (mode === 'sequence' && index !== -1) {
    skipToIndex(index);
  }
}
