import type { ReactElement } from 'react';
import { CLIP_LEVEL_COUNT } from '../../../domain/tempo/ClipBuffer';
import { CLIP_DURATION_S } from '../../../model/bpm';
import type { IdentificationStep } from '../../../stores/bpm/identificationStore';
import {
  DialButton,
  DialFace,
  DialIcon,
  DialLabel,
  DialNumeral,
} from '../Dial';
import { PulsingRings } from '../DialRings';
import { LevelRing } from './LevelRing';

interface IdentificationDialProps {
  step: IdentificationStep;
  diameter: number;
  onStart(): void;
}

export function IdentificationDial({
  step,
  diameter,
  onStart,
}: IdentificationDialProps): ReactElement {
  if (step.status === 'recording') {
    return <RecordingDial levels={step.levels} diameter={diameter} />;
  }
  const isSending = step.status === 'sending';
  const layers = (
    <>
      <PulsingRings isActive={isSending} />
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
