import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSuccessHaptic } from '../../components/useSuccessHaptic';
import { formatCount } from '../../domain/format/numbers';
import { convertToSwingSample } from '../../domain/golf/DetectedSwing';
import { KIND_NOUNS } from '../../domain/golf/swingText';
import type { SwingCapture } from '../../stores/golf/SwingCapture';
import { useSaveMeasure } from '../../stores/golf/useSaveMeasure';
import { Column, Row } from '../../theme/layout';
import { Body, Title } from '../../theme/text';
import { CaptureLayout, type CaptureStepProps } from './CaptureLayout';
import { CaptureProgress } from './CaptureProgress';
import { SWING_EVENTS, SWING_TITLES } from './captureText';
import { EventFrame } from './EventFrame';
import { SwingCard } from './SwingCard';
import { SwingTrace } from './SwingTrace';

/** Shows the captured swings, each of which can be redone or corrected before they are saved. */
export function ReviewStep({
  method,
  kind,
  capture,
  onSaved,
}: CaptureStepProps & { capture: SwingCapture }): ReactElement {
  const saveMeasure = useSaveMeasure();
  const swings = useStore(capture.store, state => state.swings).filter(
    swing => swing !== null,
  );
  const title = `${formatCount(swings.length, KIND_NOUNS[kind])} captured`;
  useAnnouncement(title);
  useSuccessHaptic();

  function showResult(): void {
    const measureId = saveMeasure({
      method,
      kind,
      swings: swings.map(convertToSwingSample),
    });
    if (measureId) {
      onSaved(measureId);
    }
  }

  return (
    <CaptureLayout
      method={method}
      buttons={
        <Button
          grow
          variant="primary"
          label="See result"
          onPress={showResult}
        />
      }
    >
      <CaptureProgress swings={swings} />
      <Column $gap="xs">
        <Title $align="center">{title}</Title>
        <Body $align="center" $color="textSecondary">
          {method === 'camera'
            ? 'Move any frame that looks early or late.'
            : "Redo any that didn't feel like you."}
        </Body>
      </Column>
      {swings.map((swing, index) => (
        <SwingCard
          key={index}
          title={`${SWING_TITLES[kind]} ${index + 1}`}
          swing={swing}
          onRedo={() => capture.redoSwing(index)}
        >
          {method === 'camera' ? (
            <Row $gap="xs">
              {SWING_EVENTS.map(({ event, name }) => (
                <EventFrame
                  key={event}
                  swing={swing}
                  event={event}
                  name={name}
                  onChange={movedSwing =>
                    capture.replaceSwing(index, movedSwing)
                  }
                />
              ))}
            </Row>
          ) : (
            <SwingTrace swing={swing} />
          )}
        </SwingCard>
      ))}
    </CaptureLayout>
  );
}
