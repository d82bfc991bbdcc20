import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, type Explanation } from '../../components/EmptyState';
import { METHOD_ICONS } from '../../components/golf/swingOptions';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { captureMethodSchema } from '../../model/swing';
import type { Navigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { CaptureLayout, type CaptureStepProps } from './CaptureLayout';
import { explainUnsupportedMethod } from './captureText';

interface ProblemStepProps extends CaptureStepProps {
  explanation: Explanation;
  /** What can solve the problem, if anything can. */
  action?: { label: string; onPress(): void };
}

/** Explains why a method cannot measure, and offers the other methods and manual entry. */
export function ProblemStep({
  method,
  kind,
  explanation,
  action,
  onEnterTimes,
}: ProblemStepProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const services = useServices();
  const otherMethods = captureMethodSchema.options.filter(
    other =>
      other !== method && !explainUnsupportedMethod(other, kind, services),
  );
  useAnnouncement(explanation.title);
  return (
    <CaptureLayout
      method={method}
      buttons={
        <>
          {action && <Button grow {...action} />}
          <Button
            grow
            variant="primary"
            label="Enter times"
            onPress={onEnterTimes}
          />
        </>
      }
    >
      <EmptyState {...explanation}>
        {otherMethods.map(other => (
          <TextButton
            key={other}
            icon={METHOD_ICONS[other]}
            label={`Use the ${other} instead`}
            onPress={() =>
              navigation.replace('SwingCapture', { method: other, kind })
            }
          />
        ))}
      </EmptyState>
    </CaptureLayout>
  );
}
