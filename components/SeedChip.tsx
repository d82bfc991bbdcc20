import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MAX_SEED_COUNT } from '../model/tuning';
import { useStores } from '../stores/StoresContext';
import { Chip } from './Chip';
import { useToasts } from './useToasts';

/** Adds a song to the seeds of the next playlist, or removes it. */
export function SeedChip({ songId }: { songId: string }): ReactElement {
  const { showToast } = useToasts();
  const { build } = useStores();
  const tuning = useStore(build, state => state.settings.tuning);

  function addSeed(): void {
    if (!build.getState().addSeed(songId)) {
      showToast(`Maximum ${MAX_SEED_COUNT}`);
    } else if (tuning.tastePct === 0) {
      showToast(
        'Added as a seed. It counts once you raise the Sounds like slider in Tuning.',
      );
    } else {
      showToast('New playlists will lean towards this song');
    }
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
