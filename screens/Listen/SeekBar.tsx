import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Slider } from '../../components/Slider';
import { formatClock } from '../../domain/format/time';
import type { QueueItem } from '../../domain/playback/createQueue';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { describeSource } from './describeSource';
import { usePositionS } from './usePositionS';

export function SeekBar({ item }: { item: QueueItem }): ReactElement {
  const listen = useStore(useStores().player.listen);
  const positionS = usePositionS();
  const [draggedPositionS, setDraggedPositionS] = useState<number | null>(null);
  const durationS = Math.max(Math.round(listen.durationS), 1);
  const shownPositionS = Math.min(draggedPositionS ?? positionS, durationS);
  const isDurationKnown =
    item.hasFixedDuration || listen.clipStatus !== 'loading';
  return (
    <Column>
      <Slider
        label="Position"
        valueText={`${formatClock(shownPositionS)} of ${formatClock(durationS)}`}
        value={shownPositionS}
        min={0}
        max={durationS}
        onChange={setDraggedPositionS}
        onChangeEnd={value => {
          setDraggedPositionS(null);
          listen.seekToPosition(value);
        }}
      />
      <Row $justify="space-between" $gap="sm">
        <Caption aria-hidden $grow>
          {formatClock(shownPositionS)}
        </Caption>
        <Caption>{describeSource(item, listen)}</Caption>
        <Caption aria-hidden $grow $align="right">
          {isDurationKnown ? formatClock(durationS) : '–:––'}
        </Caption>
      </Row>
    </Column>
  );
}
