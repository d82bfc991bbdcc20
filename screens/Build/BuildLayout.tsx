import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollPanel } from '../../components/ScrollPanel';
import type { PlaylistTarget } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useOpenTuning } from '../Tuning/useOpenTuning';
import { BuildFooter } from './BuildFooter';
import { IsGeneratingContext } from './GenerationPulse';
import { TasteInvitation } from './TasteInvitation';
import { TuningOverview } from './TuningOverview';
import { TuningSummary } from './TuningSummary';
import { UnsavedPlaylistNotice } from './UnsavedPlaylistNotice';
import { useDraftGeneration } from './useDraftGeneration';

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
}

/** The frame of a mode's panel: its scrolling controls (`children`) above Tune and Generate, or beside them on a tablet. */
export function BuildLayout({
  target,
  title,
  children,
}: BuildLayoutProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build } = useStores();
  const generation = useDraftGeneration();
  const openTuning = useOpenTuning();
  const { isWide } = useLayoutSize();
  const fullTarget = target && { ...UNUSED_TARGET_FIELDS, ...target, title };

  // An error such as "Needs connection" may not hold for another tuning or music source.
  const { isError, reset: clearError } = generation;
  useEffect(
    () =>
      build.subscribe(({ settings }, previous) => {
        if (isError && settings.tuning !== previous.settings.tuning) {
          clearError();
        }
      }),
    [build, isError, clearError],
  );

  function openArtistPicker(): void {
    build.setState({ target: fullTarget });
    navigation.navigate('ArtistPicker', { from: 'build' });
  }

  const footer = (
    <BuildFooter
      error={generation.error}
      isGenerating={generation.isPending}
      onTune={() => openTuning(fullTarget)}
      onGenerate={fullTarget && (() => generation.mutate(fullTarget))}
    />
  );

  return (
    <Row $grow $align="stretch">
      <Column $grow>
        <ScrollPanel footer={!isWide && footer}>
          <IsGeneratingContext value={generation.isPending}>
            {children}
          </IsGeneratingContext>
          {!isWide && (
            <>
              <UnsavedPlaylistNotice />
              <TuningSummary onPress={() => openTuning(fullTarget)} />
              <TasteInvitation onPress={openArtistPicker} />
            </>
          )}
        </ScrollPanel>
      </Column>
      {isWide && (
        <Column $grow>
          <ScrollPanel footer={footer}>
            <UnsavedPlaylistNotice />
            <TuningOverview
              target={fullTarget}
              onPress={() => openTuning(fullTarget)}
            />
            <TasteInvitation onPress={openArtistPicker} />
          </ScrollPanel>
        </Column>
      )}
    </Row>
  );
}
