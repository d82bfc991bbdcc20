import { useMemo, useState } from 'react';
import { hideToast, showToast } from '../../components/ToastHost';
import { canMoveTrack, moveTrack } from '../../domain/playlist/playlistEdits';
import { findUnfilledSegmentRefs } from '../../domain/playlist/trackLayout';
import { getErrorMessage } from '../../model/errors';
import type { Track } from '../../model/track';
import type { PlaylistEditor } from '../../stores/PlaylistEditor';
import { useStores } from '../../stores/StoresContext';

/** An edit that waits for the server. */
export type PendingEdit =
  'regenerate' | 'fill' | 'swap' | 'moreLikeThis' | 'segmentBpm' | null;

export interface PlaylistEdits {
  removeTrack(track: Track): void;
  /** Returns false when the track stays where it was. */
  moveTrack(fromPosition: number, toPosition: number): boolean;
  swapTrack(track: Track): Promise<void>;
  addSimilarTracks(track: Track): Promise<void>;
  regenerateTracks(): Promise<void>;
  fillPlaylist(): Promise<void>;
  replaceSongs(songIds: string[]): Promise<void>;
  changeSegmentBpm(segmentRefs: number[], bpm: number): Promise<void>;
}

/** The edits of Playlist Detail. Each one ends in a toast with Undo, or with the reason that it failed. */
export function usePlaylistEdits(playlistId: string): {
  edits: PlaylistEdits;
  pendingEdit: PendingEdit;
} {
  const { playlistEditor } = useStores();
  const [pendingEdit, setPendingEdit] = useState<PendingEdit>(null);
  const edits = useMemo(
    () => createPlaylistEdits(playlistEditor, playlistId, setPendingEdit),
    [playlistEditor, playlistId],
  );
  return { edits, pendingEdit };
}

function createPlaylistEdits(
  editor: PlaylistEditor,
  playlistId: string,
  setPendingEdit: (edit: PendingEdit) => void,
): PlaylistEdits {
  async function runEdit(
    edit: PendingEdit,
    successMessage: string,
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    const undoEdit = editor.createUndo(playlistId);
    setPendingEdit(edit);
    try {
      await sendRequest();
      showToast(successMessage, { label: 'Undo', onPress: undoEdit });
    } catch (error) {
      showToast(getErrorMessage(error));
    }
    setPendingEdit(null);
  }

  async function refillSegments(): Promise<void> {
    const playlist = editor.getPlaylist(playlistId);
    if (findUnfilledSegmentRefs(playlist, playlist.tracks).length > 0) {
      setPendingEdit('fill');
      // A toast would replace the Undo. After a failure, PlaylistNotices offers to add songs.
      await editor.fillPlaylist(playlistId).catch(() => undefined);
      setPendingEdit(null);
    }
  }

  return {
    removeTrack({ songId, title }) {
      const undoEdit = editor.createUndo(playlistId);
      if (editor.removeSong(playlistId, songId)) {
        showToast(`Removed “${title}”`, { label: 'Undo', onPress: undoEdit });
        refillSegments();
      }
    },

    moveTrack(fromPosition, toPosition) {
      const playlist = editor.getPlaylist(playlistId);
      if (!canMoveTrack(playlist, fromPosition, toPosition)) {
        showToast('That section has another tempo');
        return false;
      }
      const { tracks, totalS } = moveTrack(playlist, fromPosition, toPosition);
      const isMoved = editor.updatePlaylist(playlistId, { tracks, totalS });
      // The Undo of an earlier edit would also revert this move.
      hideToast();
      refillSegments();
      return isMoved;
    },

    swapTrack: ({ songId, title }) =>
      runEdit('swap', `Swapped “${title}”`, () =>
        editor.reviseTrack(playlistId, songId, 'swap'),
      ),
    addSimilarTracks: ({ songId, title }) =>
      runEdit('moreLikeThis', `Added songs like “${title}”`, () =>
        editor.reviseTrack(playlistId, songId, 'moreLikeThis'),
      ),
    regenerateTracks: () =>
      runEdit('regenerate', 'Picked new songs', () =>
        editor.regenerateTracks(
          playlistId,
          editor.getPlaylist(playlistId).tuning,
        ),
      ),
    fillPlaylist: () =>
      runEdit('fill', 'Added songs', () => editor.fillPlaylist(playlistId)),
    replaceSongs: songIds =>
      runEdit('fill', 'Replaced the missing songs', () =>
        editor.replaceSongs(playlistId, songIds),
      ),
    changeSegmentBpm: (segmentRefs, bpm) =>
      runEdit('segmentBpm', `Picked songs at ${bpm} BPM`, () =>
        editor.changeSegmentBpm(playlistId, segmentRefs, bpm),
      ),
  };
}
