import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import type {
  AudioAvailability,
  PlaybackMode,
} from '../../domain/playback/playbackMode';
import { getSegments } from '../../domain/playlist/TempoTarget';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Column } from '../../theme/layout';
import { QueueRow } from './QueueRow';

/** A sheet mounts all of its rows, so a long queue is shown in pages. */
const PAGE_ROW_COUNT = 25;
/** The current row stays in view below this many earlier ones. */
const EARLIER_ROW_COUNT = 3;

interface QueueSheetProps {
  playlist: PublicPlaylist;
  mode: PlaybackMode;
  onClose(): void;
}

export function QueueSheet({
  playlist,
  mode,
  onClose,
}: QueueSheetProps): ReactElement {
  const {
    availability,
    queue,
    index,
    selectMode,
    skipToIndex,
    resumePlayback,
  } = useStore(useStores().player.listen);
  const [earlierCount, setEarlierCount] = useState(EARLIER_ROW_COUNT);
  const [laterCount, setLaterCount] = useState(PAGE_ROW_COUNT);
  const startIndex = Math.max(index - earlierCount, 0);
  const endIndex = index + laterCount;
  const modeOptions = listModeOptions(playlist, availability);

  function playItem(itemIndex: number): void {
    skipToIndex(itemIndex);
    resumePlayback();
    onClose();
  }

  return (
    <Sheet title="Queue" isFullHeight onClose={onClose}>
      {modeOptions.length > 1 && (
        <SegmentedControl
          label="What to play"
          options={modeOptions}
          value={mode}
          onChange={selectMode}
        />
      )}
      <Column>
        {startIndex > 0 && (
          <TextButton
            label="Show earlier"
            onPress={() => setEarlierCount(earlierCount + PAGE_ROW_COUNT)}
          />
        )}
        {queue.slice(startIndex, endIndex).map((item, offset) => (
          <QueueRow
            key={item.startS}
            playlist={playlist}
            item={item}
            isCurrent={startIndex + offset === index}
            onPress={() => playItem(startIndex + offset)}
          />
        ))}
        {endIndex < queue.length && (
          <TextButton
            label="Show more"
            onPress={() => setLaterCount(laterCount + PAGE_ROW_COUNT)}
          />
        )}
      </Column>
    </Sheet>
  );
}

function listModeOptions(
  playlist: PublicPlaylist,
  availability: AudioAvailability,
): SegmentOption<PlaybackMode>[] {
  const noMusic = { value: 'clickOnly', label: 'No music' } as const;
  if (availability === 'none') {
    return [noMusic];
  }
  if (!getSegments(playlist)) {
    return [{ value: 'sequence', label: 'Songs' }, noMusic];
  }
  return availability === 'full'
    ? [{ value: 'segmentClock', label: 'Songs' }, noMusic]
    : [
        { value: 'segmentClock', label: 'Real time' },
        { value: 'sequence', label: 'Quick pass' },
        noMusic,
      ];
}
