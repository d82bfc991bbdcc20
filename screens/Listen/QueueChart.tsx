import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TempoChart } from '../../components/TempoChart';
import { getItemBpm } from '../../domain/playback/createQueue';
import { createClickItem } from '../../domain/playback/listSections';
import { useStores } from '../../stores/StoresContext';

/** The tempo curve, with the current item highlighted. */
export function QueueChart(): ReactElement | null {
  const { queue, index, sections, section } = useStore(
    useStores().player.listen,
  );
  const bars = useMemo(() => {
    const items = section ? sections.map(createClickItem) : queue;
    return items.map(item => ({
      durationS: item.durationS,
      bpm: getItemBpm(item),
    }));
  }, [queue, section, sections]);
  return bars.length > 1 ? (
    <TempoChart
      bars={bars}
      activeIndex={section ? sections.indexOf(section) : index}
    />
  ) : null;
}
