import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { showToast } from '../../components/ToastHost';
import { TwoColumns } from '../../components/TwoColumns';
import type { Playlist, PlaylistTarget } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';
import { PanelFrame } from './PanelFrame';
import { TuningSummary } from './TuningSummary';
import { UnsavedPlaylistNotice } from './UnsavedPlaylistNotice';

const UNUSED_TARGET_FIELDS: Omit<PlaylistTarget, 'mode'> = {
  targetBpm: null,
  shape: null,
  durationS: null,
  goalTimeS: null,
  swing: null,
  segments: null,
  elevation: null,
};

interface BuildLayoutProps extends PropsWithChildren {
  /** The fields that the mode uses. Null disables Generate. */
  target: (Pick<PlaylistTarget, 'mode'> & Partial<PlaylistTarget>) | null;
  /** The name of the generated playlist. */
  title: string;
  /** The large number or chart. A tablet shows it beside the controls. */
  overview: ReactNode;
}

/** The frame of a mode's panel: its scrolling controls (`children`) above Tune and Generate. */
export function BuildLayout({
  target,
  title,
  overview,
  children,
}: BuildLayoutProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build, draft, playlistEditor } = useStores();
  const { createSignal } = useAbortController();
  const fullTarget = target && { ...UNUSED_TARGET_FIELDS, ...target };

  useEffect(() => build.setState({ target: fullTarget }));

  async function generateDraft(
    requestedTarget: PlaylistTarget,
  ): Promise<string> {
    const { playlist: previousDraft, isEdited } = draft.getState();
    const playlistId = await playlistEditor.generateDraft(
      { ...requestedTarget, title, tuning: build.getState().settings.tuning },
      createSignal(),
    );
    if (previousDraft && isEdited) {
      showToast(`Replaced “${previousDraft.title}”`, {
        label: 'Undo',
        onPress: () => restoreDraft(previousDraft),
      });
    }
    return playlistId;
  }

  function restoreDraft(playlist: Playlist): void {
    draft.getState().editPlaylist(playlist);
    navigation.navigate('PlaylistDetail', { playlistId: playlist.id });
  }

  const generation = useMutation({
    mutationFn: generateDraft,
    onMutate: () => Keyboard.dismiss(),
    onSuccess: playlistId =>
      navigation.navigate('PlaylistDetail', { playlistId }),
  });

  return (
    <PanelFrame
      footer={
        <>
          <ErrorNotice error={generation.error} />
          <TwoColumns
            second={
              <ButtonRow>
                <Button
                  icon="tune-variant"
                  label="Tune"
                  onPress={() => navigation.navigate('Tuning')}
                />
                <Button
                  grow
                  variant="primary"
                  label="Generate"
                  disabled={!fullTarget}
                  isLoading={generation.isPending}
                  onPress={() => fullTarget && generation.mutate(fullTarget)}
                />
              </ButtonRow>
            }
          />
        </>
      }
    >
      <TwoColumns
        first={overview}
        second={
          <>
            {children}
            <TuningSummary onPress={() => navigation.navigate('Tuning')} />
            <UnsavedPlaylistNotice />
          </>
        }
      />
    </PanelFrame>
  );
}
