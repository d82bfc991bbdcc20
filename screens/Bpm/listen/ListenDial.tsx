import { useEffect, type ReactElement } from 'react';
import {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CLIP_LEVEL_COUNT } from '../../../domain/tempo/ClipBuffer';
import { CLIP_DURATION_S } from '../../../model/bpm';
import type { IdentificationStep } from '../../../stores/bpm/identificationStore';
import { DURATIONS_MS } from '../../../theme/themes';
import {
  DialButton,
  DialFace,
  DialIcon,
  DialLabel,
  DialNumeral,
  DialRings,
} from '../Dial';
import { LevelRing } from './LevelRing';

interface ListenDialProps {
  step: IdentificationStep;
  diameter: number;
  onStart(): void;
}

export function ListenDial({
  step,
  diameter,
  onStart,
}: ListenDialProps): ReactElement {
  const pulse = useSharedValue(0);
  const isSending = step.status === 'sending';
  useEffect(
    () =>
      pulse.set(
        isSending
          ? withRepeat(
              withTiming(1, { duration: DURATIONS_MS.pulse }),
              -1,
              true,
            )
          : 0,
      ),
    [isSending, pulse],
  );

  if (step.status === 'recording') {
    return <RecordingDial levels={step.levels} diameter={diameter} />;
  }
  const layers = (
    <>
      <DialRings pulse={pulse} />
      <DialFace>
        <DialIcon
          name={isSending ? 'waveform' : 'microphone-outline'}
          diameter={diameter}
        />
      </DialFace>
    </>
  );
  return isSending ? (
    layers
  ) : (
    <DialButton aria-label="Identify the song" onPress={() => onStart()}>
      {layers}
    </DialButton>
  );
}

function RecordingDial({
  levels,
  diameter,
}: {
  levels: readonly number[];
  diameter: number;
}): ReactElement {
  const elapsedS = Math.floor(
    (levels.length * CLIP_DURATION_S) / CLIP_LEVEL_COUNT,
  );
  const remainingS = CLIP_DURATION_S - elapsedS;
  return (
    <>
      <LevelRing levels={levels} diameter={diameter} />
      <DialFace
        accessible
        role="progressbar"
        aria-label="Listening"
        aria-valuemin={0}
        aria-valuemax={CLIP_DURATION_S}
        aria-valuenow={elapsedS}
      >
        <DialNumeral $diameter={diameter}>{remainingS}</DialNumeral>
        <DialLabel>{remainingS === 1 ? 'second' : 'seconds'}</DialLabel>
      </DialFace>
    </>
  );
}
