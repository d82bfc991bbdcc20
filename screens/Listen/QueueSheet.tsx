import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { ListSheet } from './ListSheet';
import { QueueRow } from './QueueRow';

interface QueueSheetProps {
  playlist: PublicPlaylist;
  onClose(): void;
}

export function QueueSheet({
  playlist,
  onClose,
}: QueueSheetProps): ReactElement {
  const { queue, index, skipToIndex, resumePlayback } = useStore(
    useStores().player.listen,
  );

  function playItem(itemIndex: number): void {
    skipToIndex(itemIndex);
    resumePlayback();
    onClose();
  }

  return (
    <ListSheet
      title="Queue"
      items={queue}
      currentIndex={index}
      renderRow={(item, itemIndex) => (
        <QueueRow
          playlist={playlist}
          item={item}
          isCurrent={itemIndex === index}
          onPress={() => playItem(itemIndex)}
        />
      )}
      onClose={onClose}
    />
  );
}
