import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getItemBpm } from '../../domain/playback/createQueue';
import { hasSongs } from '../../domain/playback/playbackMode';
import { useStores } from '../../stores/StoresContext';
import { Caption } from '../../theme/text';

export function NextItemCaption(): ReactElement | null {
  const { nextItem, mode } = useStore(useStores().player.listen);
  if (!hasSongs(mode)) {
    return null;
  }
  return (
    <Caption $align="center" numberOfLines={1}>
      {nextItem?.track
        ? `Next: ${nextItem.track.title} · ${Math.round(getItemBpm(nextItem))} BPM`
        : 'Nothing after this'}
    </Caption>
  );
}
