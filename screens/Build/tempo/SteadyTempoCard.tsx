import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Stepper } from '../../../components/Stepper';
import { MAX_BPM, MIN_BPM } from '../../../model/tempo';
import { Card } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { GenerationPulse } from '../GenerationPulse';

/** The height of a shape's card and steppers, so that the shape picker below keeps its position. */
const TALL_HEIGHT = 302;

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
  return (
    <GenerationPulse bpm={bpm}>
      <TempoCard $background="accentSurface" $isTall={!isShort}>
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
      </TempoCard>
    </GenerationPulse>
  );
}

const TempoCard = styled(Card)<{ $isTall: boolean }>`
  justify-content: center;
  min-height: ${({ $isTall }) => ($isTall ? TALL_HEIGHT : 0)}px;
`;
