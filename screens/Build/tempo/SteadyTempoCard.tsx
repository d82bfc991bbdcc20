import type { ReactElement } from 'react';
import { Stepper } from '../../../components/Stepper';
import { MAX_BPM, MIN_BPM } from '../../../model/tempo';
import { Card } from '../../../theme/layout';
import { Caption } from '../../../theme/text';

const TEMPO_USES = [
  { minBpm: 180, text: 'a fast run' },
  { minBpm: 160, text: 'a steady run' },
  { minBpm: 140, text: 'a jog or heavy lifting' },
  { minBpm: 120, text: 'the gym or a brisk walk' },
  { minBpm: 90, text: 'a walk or a spin' },
  { minBpm: MIN_BPM, text: 'stretching and yoga' },
];

interface SteadyTempoCardProps {
  bpm: number;
  onChange(bpm: number): void;
}

export function SteadyTempoCard({
  bpm,
  onChange,
}: SteadyTempoCardProps): ReactElement {
  return (
    <Card $background="accentSurface">
      <Stepper
        label="BPM"
        size="result"
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        onChange={onChange}
      />
      <Caption $align="center">
        BPM · good for {TEMPO_USES.find(({ minBpm }) => bpm >= minBpm)?.text}
      </Caption>
    </Card>
  );
}
