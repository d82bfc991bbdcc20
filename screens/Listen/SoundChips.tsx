import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { hasSongs } from '../../domain/playback/playbackMode';
import { isRunningPlaylist } from '../../domain/steps/stepTempo';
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
  const mode = useStore(listen, state => state.mode);
  const { isLocked, areCuesOn, changeSettings } = useStore(settings);
  if (mode === 'clickOnly' && !(playlist.swing && areCuesOn)) {
    return null;
  }
  return (
    <Row $gap="sm" $wrap>
      {hasSongs(mode) && (
        <Chip
          grow
          label="Lock to target"
          icon="lock-open-variant-outline"
          isSelected={isLocked}
          onChange={value => changeSettings({ isLocked: value })}
        />
      )}
      {mode === 'coach' && isRunningPlaylist(playlist) && <StepsChip />}
      <ClickChip grow />
    </Row>
  );
}

function StepsChip(): ReactElement {
  const { steps } = useStores();
  const isCadenceOn = useStore(steps, state => state.isCadenceOn);
  return (
    <Chip
      grow
      label="Steps"
      icon="run"
      isSelected={isCadenceOn}
      onChange={value =>
        steps.getState().changeSettings({ isCadenceOn: value })
      }
    />
  );
}

export function ClickChip({ grow }: { grow?: boolean }): ReactElement {
  const { isClickOn, changeSettings } = useStore(useStores().player.settings);
  return (
    <Chip
      grow={grow}
      label="Click"
      icon="metronome"
      isSelected={isClickOn}
      onChange={value => changeSettings({ isClickOn: value })}
    />
  );
}
