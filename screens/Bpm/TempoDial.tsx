import type { ReactElement } from 'react';
import { Centered, Row } from '../../theme/layout';
import { Numeral } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { Dial, DialFace, DialLabel, DialNumeral } from './Dial';
import { PulsingRings } from './DialRings';

interface TempoDialProps {
  bpm: number;
  /** Shows only the number in any window. */
  isCompact: boolean;
}

/** A measured tempo. A short window gets only the number, so that half and double time stay in view. */
export function TempoDial({ bpm, isCompact }: TempoDialProps): ReactElement {
  const { isShort } = useLayoutSize();
  const roundedBpm = Math.round(bpm);
  const statusProps = {
    accessible: true,
    role: 'status',
    'aria-label': `${roundedBpm} BPM`,
  } as const;
  if (isShort || isCompact) {
    return (
      <Centered>
        <Row {...statusProps} $gap="xs" $align="baseline">
          <Numeral $size="display" $color="accent">
            {roundedBpm}
          </Numeral>
          <DialLabel>BPM</DialLabel>
        </Row>
      </Centered>
    );
  }
  return (
    <Dial>
      {diameter => (
        <>
          <PulsingRings isActive={false} />
          <DialFace {...statusProps}>
            <DialNumeral $diameter={diameter}>{roundedBpm}</DialNumeral>
            <DialLabel>BPM</DialLabel>
          </DialFace>
        </>
      )}
    </Dial>
  );
}
