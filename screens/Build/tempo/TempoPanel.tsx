import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Shape } from '../../../model/tempo';
import { useStores } from '../../../stores/StoresContext';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { BuildLayout } from '../BuildLayout';
import { GenerationPulse } from '../GenerationPulse';
import { LengthSlider } from '../LengthSlider';
import { ShapeCard } from './ShapeCard';
import { ShapePicker } from './ShapePicker';
import { ShapeSteppers } from './ShapeSteppers';
import { SteadyTempoCard } from './SteadyTempoCard';

const TITLE_PREFIXES: Record<Shape['curve'], string> = {
  rise: 'Build up to',
  bell: 'Peak at',
  fade: 'Wind down to',
};

export function TempoPanel(): ReactElement {
  const { build } = useStores();
  const { targetBpm, isShaped, shape, durationS } = useStore(
    build,
    state => state.settings,
  );
  const { updateSettings } = build.getState();
  const { isNarrow } = useLayoutSize();

  return (
    <BuildLayout
      target={{
        mode: 'tempo',
        durationS,
        ...(isShaped ? { shape } : { targetBpm }),
      }}
      title={
        isShaped
          ? `${TITLE_PREFIXES[shape.curve]} ${shape.endBpm}`
          : `Steady ${targetBpm}`
      }
    >
      {isShaped ? (
        <GenerationPulse bpm={shape.startBpm}>
          <ShapeCard shape={shape} durationS={durationS} />
        </GenerationPulse>
      ) : (
        <SteadyTempoCard
          bpm={targetBpm}
          onChange={bpm => updateSettings({ targetBpm: bpm })}
        />
      )}
      {/* A small phone has room for one card above the picker without scrolling. */}
      {isNarrow && <ShapePicker />}
      {isShaped && (
        <ShapeSteppers
          shape={shape}
          onChange={nextShape => updateSettings({ shape: nextShape })}
        />
      )}
      {!isNarrow && <ShapePicker />}
      <LengthSlider />
    </BuildLayout>
  );
}
