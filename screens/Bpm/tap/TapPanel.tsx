import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { formatCount } from '../../../domain/format/numbers';
import { addTap, calculateTapTempo } from '../../../domain/tempo/tapTempo';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { BuildButton } from '../BuildButton';
import { OctavePicker } from '../OctavePicker';
import { TapPad } from './TapPad';

export function TapPanel(): ReactElement {
  const { hasLargeText } = useLayoutSize();
  const [tapTimesMs, setTapTimesMs] = useState<readonly number[]>([]);
  const [factor, setFactor] = useState(1);
  const measuredBpm = calculateTapTempo(tapTimesMs);
  const bpm = measuredBpm === null ? null : measuredBpm * factor;

  function countTap(timeMs: number): void {
    setTapTimesMs(previousTimesMs => addTap(previousTimesMs, timeMs));
    setFactor(1);
  }

  function resetTaps(): void {
    setTapTimesMs([]);
    setFactor(1);
  }

  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          <Button
            grow={hasLargeText}
            label="Reset"
            disabled={tapTimesMs.length === 0}
            onPress={resetTaps}
          />
          <BuildButton bpm={bpm} />
        </ButtonRow>
      }
    >
      <TapPad bpm={bpm} tapCount={tapTimesMs.length} onTap={countTap} />
      <OctavePicker
        measuredBpm={measuredBpm}
        measuredLabel={formatCount(tapTimesMs.length, 'tap')}
        factor={factor}
        onChange={setFactor}
      />
    </ScrollPanel>
  );
}
