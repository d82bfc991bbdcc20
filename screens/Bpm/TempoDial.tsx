import type { ReactElement } from 'react';
import { Dial, DialFace, DialLabel, DialNumeral } from './Dial';
import { ActivityRings } from './DialRings';

export function TempoDial({ bpm }: { bpm: number }): ReactElement {
  const roundedBpm = Math.round(bpm);
  return (
    <Dial>
      {diameter => (
        <>
          <ActivityRings isActive={false} />
          <DialFace accessible role="status" aria-label={`${roundedBpm} BPM`}>
            <DialNumeral $diameter={diameter}>{roundedBpm}</DialNumeral>
            <DialLabel>BPM</DialLabel>
          </DialFace>
        </>
      )}
    </Dial>
  );
}
