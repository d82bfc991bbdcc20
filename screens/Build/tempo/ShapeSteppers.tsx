import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Stepper } from '../../../components/Stepper';
import {
  getEndRange,
  isHighEnd,
  setEndBpm,
  type ShapeEnd,
} from '../../../domain/tempo/shapeEdits';
import type { Shape } from '../../../model/tempo';
import { Card, Row } from '../../../theme/layout';
import { Caption } from '../../../theme/text';

interface ShapeSteppersProps {
  shape: Shape;
  onChange(shape: Shape): void;
}

export function ShapeSteppers({
  shape,
  onChange,
}: ShapeSteppersProps): ReactElement {
  const ends: { end: ShapeEnd; label: string }[] = [
    { end: 'startBpm', label: 'Start BPM' },
    { end: 'endBpm', label: shape.curve === 'bell' ? 'Peak BPM' : 'End BPM' },
  ];
  return (
    <Row $gap="sm" $wrap>
      {ends.map(({ end, label }) => (
        <StepperCard key={end} $padding="sm">
          <Caption $align="center">{label}</Caption>
          <Stepper
            label={label}
            value={shape[end]}
            color={isHighEnd(shape, end) ? 'highlight' : 'accent'}
            {...getEndRange(shape, end)}
            onChange={bpm => onChange(setEndBpm(shape, end, bpm))}
          />
        </StepperCard>
      ))}
    </Row>
  );
}

const StepperCard = styled(Card)`
  flex-grow: 1;
`;
