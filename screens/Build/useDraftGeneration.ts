import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { useToasts } from '../../components/useToasts';
import type { Playlist } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { DraftRequest, DraftResult } from '../../stores/PlaylistEditor';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';

/** Generates a draft and opens it. If it replaces a draft that has edits, a toast offers Undo. */
export function useDraftGeneration({
  replacesScreen = false,
} = {}): UseMutationResult<DraftResult, Error, Omit<DraftRequest, 'tuning'>> {
  const { playHaptic } = useServices();
  const { hideToast, showUndoToast } = useToasts();
  const navigation = useNavigation<Navigation>();
  const { build, draft, playlistEditor } = useStores();
  const { createSignal } = useAbortController();

  function restoreDraft(playlist: Playlist): void {
    draft.getState().editPlaylist(playlist);
    navigation.navigate('PlaylistDetail', { playlistId: playlist.id });
  }

  return useMutation({
    mutationFn: request =>
      playlistEditor.generateDraft(
        { ...request, tuning: build.getState().settings.tuning },
        createSignal(),
      ),
    onMutate() {
      Keyboard.dismiss();
      // An offer to undo a setting would not apply to the generated playlist.
      hideToast();
    },
    onSuccess({ playlistId, discardedDraft }) {
      playHaptic?.('success');
      const params = { playlistId, from: 'generation' } as const;
      if (replacesScreen) {
        navigation.replace('PlaylistDetail', params);
      } else {
        navigation.navigate('PlaylistDetail', params);
      }
      if (discardedDraft) {
        showUndoToast(`Replaced “${discardedDraft.title}”`, () =>
          restoreDraft(discardedDraft),
        );
      }
    },
  });
}
