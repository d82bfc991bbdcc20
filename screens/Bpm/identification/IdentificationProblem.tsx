import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState, type Explanation } from '../../../components/EmptyState';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { CLIP_DURATION_S, NO_STEADY_BEAT_MESSAGE } from '../../../model/bpm';
import { useServices } from '../../../services/ServicesContext';
import type { MicrophoneProblem } from '../../../stores/bpm/identificationStore';
import { useStores } from '../../../stores/StoresContext';
import { Row } from '../../../theme/layout';

type Problem = MicrophoneProblem | 'noBeat';

const EXPLANATIONS: Record<Problem, Explanation> = {
  denied: {
    illustration: 'microphone-off',
    title: 'Microphone access is off',
    message: `Instep listens for ${CLIP_DURATION_S} seconds to name a song and its tempo. Allow it in your settings.`,
  },
  unavailable: {
    illustration: 'microphone-off',
    title: 'No microphone found',
    message: 'Connect a microphone, or find the tempo another way.',
  },
  interrupted: {
    illustration: 'microphone-question',
    title: 'The microphone stopped',
    message: 'A call or another app may be using it.',
  },
  noBeat: {
    illustration: 'music-note-off-outline',
    title: NO_STEADY_BEAT_MESSAGE,
    message: 'Move closer to the speaker, or wait for the drums to come in.',
  },
};

export interface ToolLinks {
  onOpenTap(): void;
  onOpenSearch(): void;
}

/** Explains why there is no result, and offers the tools that need no microphone. */
export function IdentificationProblem({
  problem,
  onOpenTap,
  onOpenSearch,
}: ToolLinks & { problem: Problem }): ReactElement {
  const { openSettings } = useServices().permissionService;
  const { startIdentification } = useStores().identification.getState();
  const explanation = EXPLANATIONS[problem];
  useAnnouncement(explanation.title);
  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          {problem === 'denied' && openSettings && (
            <Button grow label="Open Settings" onPress={openSettings} />
          )}
          <Button
            grow
            variant="primary"
            label="Try again"
            onPress={startIdentification}
          />
        </ButtonRow>
      }
    >
      <EmptyState {...explanation} />
      <Row $wrap $justify="space-evenly">
        <TextButton
          icon="gesture-tap"
          label="Tap instead"
          onPress={onOpenTap}
        />
        <TextButton
          icon="magnify"
          label="Search instead"
          onPress={onOpenSearch}
        />
      </Row>
    </ScrollPanel>
  );
}
