import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FittingSongCount } from '../../components/FittingSongCount';
import { ListCard } from '../../components/ListRow';
import { MusicSourceRow } from '../../components/MusicSourceRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import { describeRegeneration } from '../../domain/format/playlistEditText';
import {
  createSourceFields,
  getMusicSource,
  usesOwnMusic,
} from '../../domain/playlist/musicSource';
import { isSameJson } from '../../domain/sync/isSameJson';
import { DEFAULT_TUNING, type Tuning } from '../../model/tuning';
import type { ScreenProps } from '../../navigation/routes';
import { useFittingSongCount } from '../../stores/catalogQueries';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';
import { usePlaylist } from '../../stores/usePlaylist';
import { Column, Row } from '../../theme/layout';
import { LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { ArtistSection } from './ArtistSection';
import { FilterSwitches } from './FilterSwitches';
import { GenreSection } from './GenreSection';
import { PopularitySection } from './PopularitySection';
import { SeedSection } from './SeedSection';
import { StyleFilters } from './StyleFilters';
import { ToleranceSection } from './ToleranceSection';

/** Edits a draft of the Build tab's tuning or, with `playlistId`, regenerates that playlist with it. */
export function TuningScreen({
  navigation,
  route,
}: ScreenProps<'Tuning'>): ReactElement {
  const { showUndoToast } = useToasts();
  const { build, playlistEditor } = useStores();
  const { settings, target, updateSettings } = useStore(build);
  const playlist = usePlaylist(route.params?.playlistId);
  const [initialTuning] = useState(playlist?.tuning ?? settings.tuning);
  const [tuning, setTuning] = useState(initialTuning);
  const { createSignal } = useAbortController();
  const { data: songCounts } = useFittingSongCount(playlist ?? target, tuning);

  const submission = useMutation({
    async mutationFn() {
      if (playlist) {
        const edit = await playlistEditor.regenerateTracks(
          playlist.id,
          tuning,
          createSignal(),
        );
        showUndoToast(describeRegeneration(edit), () =>
          playlistEditor.undoEdits([edit]),
        );
      } else {
        updateSettings({ tuning });
      }
    },
  });
  // An effect, so that DiscardChangesGuard is released before the screen closes.
  useEffect(() => {
    if (submission.isSuccess) {
      navigation.goBack();
    }
  }, [submission.isSuccess, navigation]);

  const changeTuning = useCallback(
    (changes: Partial<Tuning>) =>
      setTuning(current => ({ ...current, ...changes })),
    [],
  );

  /** A reset must not make a playlist need a connection. */
  function resetTuning(): void {
    setTuning({ ...DEFAULT_TUNING, deviceSongsOnly: tuning.deviceSongsOnly });
  }

  return (
    <Screen
      header={
        <StackHeader title="Tuning" dismissal="close">
          <TextButton
            label="Reset"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            onPress={resetTuning}
          />
        </StackHeader>
      }
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Row $gap="lg">
            <FittingSongCount target={playlist ?? target} tuning={tuning} />
            <Button
              grow
              variant="primary"
              label={playlist ? 'Regenerate' : 'Apply'}
              isLoading={submission.isPending}
              onPress={submission.mutate}
            />
          </Row>
        </>
      }
    >
      <Column $gap="lg">
        <GenreSection
          genres={tuning.genres}
          excludedGenres={tuning.excludedGenres}
          deviceSongsOnly={tuning.deviceSongsOnly}
          onChange={changeTuning}
        />
        <StyleFilters
          genres={tuning.genres}
          excludedGenres={tuning.excludedGenres}
          decades={tuning.decades}
          deviceSongsOnly={tuning.deviceSongsOnly}
          onChange={changeTuning}
        />
        <ArtistSection
          artists={tuning.artists}
          deviceSongsOnly={tuning.deviceSongsOnly}
          songCounts={songCounts?.artists}
          onChange={changeTuning}
        />
        <ToleranceSection
          toleranceBpm={tuning.toleranceBpm}
          onChange={changeTuning}
        />
        <SeedSection
          seedSongIds={tuning.seedSongIds}
          tastePct={tuning.tastePct}
          deviceSongsOnly={tuning.deviceSongsOnly}
          onChange={changeTuning}
        />
        {!usesOwnMusic(tuning) && (
          <PopularitySection
            popularity={tuning.popularity}
            onChange={changeTuning}
          />
        )}
        <ListCard>
          <MusicSourceRow
            source={getMusicSource(tuning)}
            onChange={source => changeTuning(createSourceFields(source))}
          />
        </ListCard>
        <FilterSwitches
          hideExplicit={tuning.hideExplicit}
          allowHalfAndDouble={tuning.allowHalfAndDouble}
          keepArtistsApart={tuning.keepArtistsApart}
          onChange={changeTuning}
        />
      </Column>
      <DiscardChangesGuard
        hasChanges={!submission.isSuccess && !isSameJson(tuning, initialTuning)}
      />
    </Screen>
  );
}
