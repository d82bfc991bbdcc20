import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { KIND_NOUNS } from '../../domain/golf/swingText';
import { useServices } from '../../services/ServicesContext';
import {
  getAttemptIndex,
  isCaptureRunning,
} from '../../stores/golf/CaptureState';
import type { SwingCaptureBinding } from '../../stores/golf/useSwingCapture';
import { Centered, Column } from '../../theme/layout';
import { Body, Title } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { CameraStage } from './CameraStage';
import { CaptureLayout, type CaptureStepProps } from './CaptureLayout';
import { CaptureProgress } from './CaptureProgress';
import { CaptureTips } from './CaptureTips';
import { explainMiss, getInstruction, SWING_TITLES } from './captureText';
import { PhaseRing } from './PhaseRing';
import { SwingCard } from './SwingCard';
import { SwingTrace } from './SwingTrace';

/** Fractions of the window height, so that the stage fits a small phone without scrolling. */
const RING_SCALE = 0.28;
const CAMERA_SCALE = 0.425;
const CAMERA_RING_SCALE = 0.125;

/** Counts down to each swing, and confirms the previous one. */
export function AttemptStep({
  method,
  kind,
  capture,
  onCameraEvent,
  onEnterTimes,
}: CaptureStepProps & SwingCaptureBinding): ReactElement {
  const { keepScreenAwake } = useServices();
  const { height } = useWindowDimensions();
  const { hasLargeText, isShort } = useLayoutSize();
  const { phase, swings, lastSwingIndex, redoIndex } = useStore(capture.store);
  useEffect(keepScreenAwake, [keepScreenAwake]);

  const attemptIndex = getAttemptIndex({ swings, redoIndex });
  const titleIndex =
    phase.name === 'captured' && lastSwingIndex !== null
      ? lastSwingIndex
      : attemptIndex;
  const isCamera = method === 'camera';
  const isRunning = isCaptureRunning(phase);
  const lastSwing = lastSwingIndex === null ? null : swings[lastSwingIndex];
  const diameter = height * (isCamera ? CAMERA_RING_SCALE : RING_SCALE);
  const ring = (
    <PhaseRing phase={phase} method={method} kind={kind} diameter={diameter} />
  );
  const instruction = phase.name !== 'missed' && (
    <Body $align="center" $color="textSecondary">
      {getInstruction(method, kind, phase)}
    </Body>
  );

  function enterTimes(): void {
    capture.pauseCapture();
    onEnterTimes();
  }

  function renderSecondaryButton(): ReactElement {
    if (redoIndex !== null) {
      return <Button grow label="Cancel redo" onPress={capture.cancelRedo} />;
    }
    if (lastSwingIndex !== null && phase.name !== 'missed') {
      return (
        <Button
          grow
          label={`Redo last ${KIND_NOUNS[kind]}`}
          onPress={() => capture.redoSwing(lastSwingIndex)}
        />
      );
    }
    return (
      <Button grow={hasLargeText} label="Enter times" onPress={enterTimes} />
    );
  }

  return (
    <CaptureLayout
      method={method}
      buttons={
        <>
          {renderSecondaryButton()}
          {isRunning ? (
            <Button
              grow
              icon="pause"
              label="Pause"
              onPress={capture.pauseCapture}
            />
          ) : (
            <Button
              grow
              variant="primary"
              label={phase.name === 'missed' ? 'Try again' : 'Start'}
              disabled={phase.name === 'inactive'}
              onPress={capture.startCapture}
            />
          )}
        </>
      }
    >
      <CaptureProgress swings={swings} attemptIndex={attemptIndex} />
      <Centered $gap={isCamera ? 'md' : 'xl'}>
        <Column $gap="xs">
          <Title $align="center">
            {SWING_TITLES[kind]} {titleIndex + 1} of {swings.length}
          </Title>
          {!hasLargeText && instruction}
        </Column>
        {isCamera ? (
          <CameraStage
            isActive={phase.name !== 'inactive'}
            maxSize={height * CAMERA_SCALE}
            onEvent={onCameraEvent}
          >
            {(isRunning || phase.name === 'missed') && ring}
          </CameraStage>
        ) : (
          ring
        )}
        {/* Above the countdown, large text would push it out of view. */}
        {hasLargeText && instruction}
      </Centered>
      {phase.name === 'missed' && (
        <Notice
          tone="warning"
          message={explainMiss(method, kind, phase.reason)}
        />
      )}
      {lastSwingIndex !== null && lastSwing && (
        <SwingCard
          title={`${SWING_TITLES[kind]} ${lastSwingIndex + 1}`}
          swing={lastSwing}
        >
          {!isShort && <SwingTrace swing={lastSwing} />}
        </SwingCard>
      )}
      {phase.name !== 'missed' && !swings.some(Boolean) && (
        <CaptureTips method={method} />
      )}
    </CaptureLayout>
  );
}
