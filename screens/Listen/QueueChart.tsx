import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TempoChart } from '../../components/TempoChart';
import { getItemBpm } from '../../domain/playback/createQueue';
import { useStores } from '../../stores/StoresContext';
import { SIZES, SPACING } from '../../theme/themes';

/** The tempo curve, with the current item in colour. A steady tempo has no curve, and gets a thin progress strip. */
export function QueueChart({
  isSteady,
}: {
  isSteady: boolean;
}): ReactElement | null {
  const { queue, index } = useStore(useStores().player.listen);
  const bars = useMemo(
    () =>
      queue.map(item => ({ durationS: item.durationS, bpm: getItemBpm(item) })),
    [queue],
  );
  return bars.length > 1 ? (
    <TempoChart
      height={isSteady ? SPACING.sm : SIZES.listRow}
      bars={bars}
      activeIndex={index}
    />
  ) : null;
}
