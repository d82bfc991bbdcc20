import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Stepper } from '../../../components/Stepper';
import { clampNumber } from '../../../domain/math/clampNumber';
import { MAX_BPM, MIN_BPM } from '../../../model/tempo';
import { Card } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { GenerationPulse } from '../GenerationPulse';

/** The height of a shape's card and steppers, so that the shape picker below keeps its position. */
const PREFERRED_HEIGHT = 302;
/** The height of the rest of the screen. A shorter window takes the difference from the card. */
const OTHER_CONTENT_HEIGHT = 542;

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
  const { isNarrow, isShort } = useLayoutSize();
  const { height } = useWindowDimensions();
  const minHeight = clampNumber(
    height - OTHER_CONTENT_HEIGHT,
    0,
    PREFERRED_HEIGHT,
  );
  return (
    <GenerationPulse bpm={bpm}>
      <Card $background="accentSurface" $justify="center" style={{ minHeight }}>
        <Stepper
          label="BPM"
          size={isNarrow || isShort ? 'result' : 'live'}
          value={bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={onChange}
        />
        <Caption $align="center">
          BPM · good for {TEMPO_USES.find(({ minBpm }) => bpm >= minBpm)?.text}
        </Caption>
      </Card>
    </GenerationPulse>
  );
}
