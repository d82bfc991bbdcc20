import { useRef, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import {
  Easing,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { MIN_TAP_COUNT, TAP_TIMEOUT_MS } from '../../../domain/tempo/tapTempo';
import { useServices } from '../../../services/ServicesContext';
import { useDebouncedValue } from '../../../stores/useDebouncedValue';
import { DURATIONS_MS } from '../../../theme/themes';
import {
  Dial,
  DialButton,
  DialFace,
  DialIcon,
  DialLabel,
  DialNumeral,
} from '../Dial';
import { DialRings } from '../DialRings';

const PULSE_TIMING = {
  duration: DURATIONS_MS.standard,
  easing: Easing.out(Easing.quad),
};

/** react-native-web delays press-in by 50 ms by default, and times a shorter tap at its release. */
const IMMEDIATE_PRESS_PROPS = { delayPressIn: 0 };

interface TapPadProps {
  bpm: number | null;
  tapCount: number;
  /** `timeMs` is the event's own time, which a busy JavaScript thread does not delay. */
  onTap(timeMs: number): void;
}

export function TapPad({ bpm, tapCount, onTap }: TapPadProps): ReactElement {
  const { playHaptic } = useServices();
  const pulse = useSharedValue(0);
  const isPressCountedRef = useRef(false);

  // Speech would cover the music, so the tempo is announced after the last tap.
  const isTapping = useDebouncedValue(tapCount, TAP_TIMEOUT_MS) !== tapCount;
  useAnnouncement(isTapping || bpm === null ? null : `${Math.round(bpm)} BPM`);

  function countTap({ timeStamp }: GestureResponderEvent): void {
    pulse.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, PULSE_TIMING)),
    );
    playHaptic?.('impact');
    onTap(timeStamp);
  }

  function startPress(event: GestureResponderEvent): void {
    isPressCountedRef.current = true;
    countTap(event);
  }

  /** A screen reader sends a press with no press-in before it. */
  function completePress(event: GestureResponderEvent): void {
    if (!isPressCountedRef.current) {
      countTap(event);
    }
    isPressCountedRef.current = false;
  }

  return (
    <Dial>
      {diameter => (
        <DialButton
          {...IMMEDIATE_PRESS_PROPS}
          android_disableSound
          aria-label="Tap the beat"
          onPressIn={startPress}
          onPress={completePress}
        >
          <DialRings pulse={pulse} />
          {bpm === null ? (
            <PadFace>
              <DialIcon name="gesture-tap" diameter={diameter} />
              <DialLabel>
                {tapCount === 0
                  ? 'Tap the beat'
                  : `${MIN_TAP_COUNT - tapCount} more`}
              </DialLabel>
            </PadFace>
          ) : (
            <PadFace>
              <DialNumeral $diameter={diameter}>{Math.round(bpm)}</DialNumeral>
              <DialLabel>BPM</DialLabel>
            </PadFace>
          )}
        </DialButton>
      )}
    </Dial>
  );
}

/** It takes no touches, because a touch never ends if its target unmounts while the finger is down. */
const PadFace = styled(DialFace)`
  pointer-events: none;
`;
