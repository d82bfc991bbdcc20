import type { Toasts } from '../../components/useToasts';
import {
  describeAddition,
  describeFill,
  describeRefill,
  describeRegeneration,
  describeRemoval,
  describeReplacement,
  describeSegmentBpm,
  describeSimilarTracks,
  formatTracks,
} from '../../domain/format/playlistEditText';
import {
  addSong,
  addSongs,
  findPlacement,
} from '../../domain/playlist/addSongs';
import type { Restriction } from '../../domain/playlist/diagnoseShortage';
import type { PlaylistEdit } from '../../domain/playlist/PlaylistEdit';
import {
  canMoveTrack,
  hasSameLayout,
  moveTrack,
  type TrackLocation,
} from '../../domain/playlist/playlistEdits';
import { removeSongs } from '../../domain/playlist/removeSongs';
import { findOffCurveTracks } from '../../domain/playlist/tempoOffsets';
import { findUnfilledSegmentRefs } from '../../domain/playlist/trackLayout';
import { getErrorMessage } from '../../model/errors';
import type { Playlist } from '../../model/playlist';
import type { SegmentMusic } from '../../model/segment';
import type { Song } from '../../model/song';
import type { Track } from '../../model/track';
import type { AppStores } from '../../stores/AppStores';

/** An edit that waits for a response. */
export type PendingEdit =
  'regenerate' | 'fill' | 'swap' | 'moreLikeThis' | 'segmentMusic';

/** Reports `name` as pending until `request` settles, and passes on its result. */
export type RequestTracker = (
  name: PendingEdit,
  request: Promise<PlaylistEdit>,
) => Promise<PlaylistEdit>;

/** The edits that return a promise resolve to false after a failure. */
export interface PlaylistEdits {
  /** With a null `segmentRef`, the song goes where it fits best. */
  addSong(song: Song, segmentRef: number | null): void;
  addSongs(songs: Song[]): void;
  removeTrack(track: Track): void;
  moveTrack(track: Track, destination: TrackLocation): void;
  /** Moves `track` past the track before or after it. */
  shiftTrack(track: Track, offset: -1 | 1): void;
  swapTrack(track: Track): Promise<boolean>;
  addSimilarTracks(track: Track): Promise<boolean>;
  regenerateTracks(): Promise<boolean>;
  fillPlaylist(liftedRestrictions: Restriction[]): Promise<boolean>;
  replaceSongs(songIds: string[]): Promise<boolean>;
  changeSegmentMusic(
    segmentRefs: number[],
    music: SegmentMusic,
  ): Promise<boolean>;
}

/** Each edit ends in a toast that says what changed and offers Undo, or that gives the reason it failed. */
export function createPlaylistEdits(
  { playlistEditor: editor }: AppStores,
  { showToast, showUndoToast }: Toasts,
  playlistId: string,
  trackRequest: RequestTracker,
): PlaylistEdits {
  async function runRequest(
    name: PendingEdit,
    request: Promise<PlaylistEdit>,
    describeEdit: (edit: PlaylistEdit) => string,
  ): Promise<boolean> {
    try {
      const edit = await trackRequest(name, request);
      showUndoToast(describeEdit(edit), () => editor.undoEdits([edit]));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  }

  /** Returns null after a failure. */
  function runLocalEdit(
    applyEdit: (playlist: Playlist) => Playlist,
  ): PlaylistEdit | null {
    try {
      return editor.editPlaylist(playlistId, applyEdit);
    } catch (error) {
      showToast(getErrorMessage(error));
      return null;
    }
  }

  /** Shows `message` at once, and again with the result of the fill that a shape or a segment then needs. */
  async function reportAndRefill(
    message: string,
    edit: PlaylistEdit,
  ): Promise<void> {
    const edits = [edit];
    const controller = new AbortController();
    function undoEdits(): void {
      controller.abort();
      editor.undoEdits(edits);
    }

    showUndoToast(message, undoEdits);
    if (
      !hasUnfilledSegment(edit.after) &&
      findOffCurveTracks(edit.after).length === 0
    ) {
      return;
    }
    try {
      const fill = await trackRequest(
        'fill',
        editor.fillPlaylist(playlistId, [], controller.signal),
      );
      edits.push(fill);
      if (!hasSameLayout(fill.before, fill.after)) {
        showUndoToast(describeRefill(message, fill), undoEdits);
      }
    } catch {
      // An error toast would replace the Undo. PlaylistNotices offers the fill again.
    }
  }

  function changeSongs(
    describeEdit: (edit: PlaylistEdit) => string,
    applyEdit: (playlist: Playlist) => Playlist,
  ): void {
    const edit = runLocalEdit(applyEdit);
    if (edit) {
      reportAndRefill(describeEdit(edit), edit);
    }
  }

  function applyMove(track: Track, destination: TrackLocation): void {
    const { position, segmentRef } = track;
    if (!canMoveTrack(editor.getPlaylist(playlistId), position, destination)) {
      showToast('That section has another tempo');
      return;
    }
    const edit = runLocalEdit(playlist =>
      moveTrack(playlist, position, destination),
    );
    if (edit && destination.segmentRef !== segmentRef) {
      reportAndRefill(`Moved ${formatTracks([track])}`, edit);
    }
  }

  return {
    addSong: (song, segmentRef) =>
      changeSongs(describeAddition, playlist =>
        addSong(playlist, song, findPlacement(playlist, song, segmentRef)),
      ),
    addSongs: songs =>
      changeSongs(describeAddition, playlist => addSongs(playlist, songs)),
    removeTrack: track =>
      changeSongs(describeRemoval, playlist =>
        removeSongs(playlist, [track.songId]),
      ),

    moveTrack: applyMove,
    shiftTrack: (track, offset) =>
      applyMove(
        track,
        editor.getPlaylist(playlistId).tracks[track.position + offset],
      ),

    swapTrack: ({ songId }) =>
      runRequest('swap', editor.swapSong(playlistId, songId), edit =>
        describeReplacement([songId], edit),
      ),
    addSimilarTracks: track =>
      runRequest(
        'moreLikeThis',
        editor.addSimilarSongs(playlistId, track.songId),
        edit => describeSimilarTracks(track, edit),
      ),
    regenerateTracks: () =>
      runRequest(
        'regenerate',
        editor.regenerateTracks(
          playlistId,
          editor.getPlaylist(playlistId).tuning,
        ),
        describeRegeneration,
      ),
    fillPlaylist: liftedRestrictions =>
      runRequest(
        'fill',
        editor.fillPlaylist(playlistId, liftedRestrictions),
        describeFill,
      ),
    replaceSongs: songIds =>
      runRequest('fill', editor.replaceSongs(playlistId, songIds), edit =>
        describeReplacement(songIds, edit),
      ),
    changeSegmentMusic: (segmentRefs, music) =>
      runRequest(
        'segmentMusic',
        editor.changeSegmentMusic(playlistId, segmentRefs, music),
        edit => describeSegmentBpm(music.bpm, edit),
      ),
  };
}

function hasUnfilledSegment(playlist: Playlist): boolean {
  return findUnfilledSegmentRefs(playlist, playlist.tracks).length > 0;
}
