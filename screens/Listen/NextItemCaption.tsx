import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getItemBpm } from '../../domain/playback/createQueue';
import { describeItem } from '../../domain/playback/describeItem';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Caption } from '../../theme/text';

export function NextItemCaption({
  playlist,
}: {
  playlist: PublicPlaylist;
}): ReactElement | null {
  const { queue, index, mode } = useStore(useStores().player.listen);
  if (mode === 'clickOnly') {
    return null;
  }
  const item = queue.at(index + 1);
  return (
    <Caption $align="center" numberOfLines={1}>
      {item
        ? `Next: ${describeItem(item, playlist).title} · ${Math.round(getItemBpm(item))} BPM`
        : 'Nothing after this'}
    </Caption>
  );
}
