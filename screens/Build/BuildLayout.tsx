import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ScrollPanel } from '../../components/ScrollPanel';
import type { PlaylistTarget } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { ImportStatus } from './import/ImportStatus';
import { MusicSourceCard } from './MusicSourceCard';
import { TasteInvitation } from './TasteInvitation';
import { TuningOverview } from './TuningOverview';
import { TuningSummary } from './TuningSummary';
import { UnsavedPlaylistNotice } from './UnsavedPlaylistNotice';
import { useDraftGeneration } from './useDraftGeneration';
import { useSelectDeviceMusic } from './useSelectDeviceMusic';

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
  const selectDeviceMusic = useSelectDeviceMusic();
  const { isWide } = useLayoutSize();
  const fullTarget = target && { ...UNUSED_TARGET_FIELDS, ...target, title };

  function openTuning(): void {
    build.setState({ target: fullTarget });
    navigation.navigate('Tuning');
  }

  // The ref keeps the callback stable, so that a change of the target does not render the invitation.
  const targetRef = useRef(fullTarget);
  useEffect(() => {
    targetRef.current = fullTarget;
  });
  const openArtistPicker = useCallback(() => {
    build.setState({ target: targetRef.current });
    navigation.navigate('ArtistPicker', { from: 'build' });
  }, [build, navigation]);

  function switchToDeviceMusic(): void {
    generation.reset();
    selectDeviceMusic();
  }

  const footer = (
    <>
      <ImportStatus />
      <ErrorNotice
        error={generation.error}
        offlineAction={{ label: 'Use my music', onPress: switchToDeviceMusic }}
      />
      <ButtonRow>
        <Button icon="tune-variant" label="Tune" onPress={openTuning} />
        <Button
          grow
          variant="primary"
          label="Generate"
          disabled={!fullTarget}
          isLoading={generation.isPending}
          onPress={() => fullTarget && generation.mutate(fullTarget)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Row $grow $align="stretch">
      <Column $grow>
        <ScrollPanel footer={!isWide && footer}>
          {!isWide && <TasteInvitation onPress={openArtistPicker} />}
          {children}
          {!isWide && (
            <>
              <MusicSourceCard />
              <TuningSummary onPress={openTuning} />
              <UnsavedPlaylistNotice />
            </>
          )}
        </ScrollPanel>
      </Column>
      {isWide && (
        <Column $grow>
          <ScrollPanel footer={footer}>
            <UnsavedPlaylistNotice />
            <TasteInvitation onPress={openArtistPicker} />
            <MusicSourceCard />
            <TuningOverview target={fullTarget} onPress={openTuning} />
          </ScrollPanel>
        </Column>
      )}
    </Row>
  );
}
