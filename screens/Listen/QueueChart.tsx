import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TempoChart } from '../../components/TempoChart';
import { getItemBpm } from '../../domain/playback/createQueue';
import { useStores } from '../../stores/StoresContext';

/** The tempo curve, with the current item in colour. */
export function QueueChart(): ReactElement | null {
  const { queue, index } = useStore(useStores().player.listen);
  const bars = useMemo(
    () =>
      queue.map(item => ({ durationS: item.durationS, bpm: getItemBpm(item) })),
    [queue],
  );
  return bars.length > 1 ? (
    <TempoChart bars={bars} activeIndex={index} />
  ) : null;
}
