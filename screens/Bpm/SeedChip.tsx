import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { showToast } from '../../components/ToastHost';
import { MAX_SEED_COUNT } from '../../model/tuning';
import { useStores } from '../../stores/StoresContext';

/** Adds a song to the seeds of the next playlist, or removes it. */
export function SeedChip({ songId }: { songId: string }): ReactElement {
  const { build } = useStores();
  const tuning = useStore(build, state => state.settings.tuning);

  function addSeed(): void {
    const isAdded = build.getState().addSeed(songId);
    showToast(
      isAdded
        ? 'New playlists will lean towards this song'
        : `Maximum ${MAX_SEED_COUNT}`,
    );
  }

  function removeSeed(): void {
    const seedSongIds = tuning.seedSongIds.filter(id => id !== songId);
    build.getState().updateSettings({ tuning: { ...tuning, seedSongIds } });
  }

  return (
    <Chip
      grow
      icon="plus"
      label="Use as seed"
      isSelected={tuning.seedSongIds.includes(songId)}
      onChange={isSelected => (isSelected ? addSeed() : removeSeed())}
    />
  );
}
