import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';

/** Renders nothing while the click is the only sound, because neither switch would change it. */
export function SoundChips({
  playlist,
}: {
  playlist: PublicPlaylist;
}): ReactElement | null {
  const { listen, settings } = useStores().player;
  const hasSongs = useStore(listen, ({ mode }) => mode !== 'clickOnly');
  const { isLocked, isClickOn, areCuesOn, changeSettings } = useStore(settings);
  if (!hasSongs && !(playlist.swing && areCuesOn)) {
    return null;
  }
  return (
    <Row $gap="sm" $wrap>
      {hasSongs && (
        <Chip
          grow
          label="Lock to target"
          icon="lock-open-variant-outline"
          isSelected={isLocked}
          onChange={value => changeSettings({ isLocked: value })}
        />
      )}
      <Chip
        grow
        label="Click"
        icon="metronome"
        isSelected={isClickOn}
        onChange={value => changeSettings({ isClickOn: value })}
      />
    </Row>
  );
}
