import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { CLIP_DURATION_S } from '../../../model/bpm';
import type { IdentificationStep } from '../../../stores/bpm/identificationStore';
import { useStores } from '../../../stores/StoresContext';
import { Column } from '../../../theme/layout';
import { Caption, Heading } from '../../../theme/text';
import { Dial } from '../Dial';
import { IdentificationDial } from './IdentificationDial';

/** The steps before a result: ready, recording and sending. */
export function IdentificationStage({
  step,
  onOpenTap,
}: {
  step: IdentificationStep;
  onOpenTap(): void;
}): ReactElement {
  const { startIdentification, resetIdentification } =
    useStores().identification.getState();
  const { title, hint } = describeStep(step);
  const isActive = step.status === 'recording' || step.status === 'sending';
  useAnnouncement(isActive ? title : null);

  const button = isActive ? (
    <Button label="Cancel" onPress={resetIdentification} />
  ) : (
    <Button
      variant="primary"
      label="Start listening"
      isLoading={step.status === 'requestingPermission'}
      onPress={startIdentification}
    />
  );
  return (
    <ScrollPanel
      footer={
        <>
          {step.status === 'failed' && (
            <ErrorNotice
              error={step.error}
              offlineAction={{ label: 'Tap instead', onPress: onOpenTap }}
            />
          )}
          {button}
        </>
      }
    >
      <Dial>
        {diameter => (
          <IdentificationDial
            step={step}
            diameter={diameter}
            onStart={startIdentification}
          />
        )}
      </Dial>
      <Column $gap="xs">
        <Heading $align="center">{title}</Heading>
        <Caption $align="center">{hint}</Caption>
      </Column>
    </ScrollPanel>
  );
}

function describeStep(step: IdentificationStep): {
  title: string;
  hint: string;
} {
  switch (step.status) {
    case 'recording':
      return { title: 'Listening…', hint: 'Stay close to the speaker.' };
    case 'sending':
      return {
        title: step.fraction < 1 ? 'Sending…' : 'Analysing…',
        hint: 'The microphone is off.',
      };
    default:
      return {
        title: "What's playing?",
        hint: `Takes ${CLIP_DURATION_S} seconds. The clip isn't kept.`,
      };
  }
}
