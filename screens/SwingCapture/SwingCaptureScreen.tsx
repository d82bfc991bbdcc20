import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { EnterTimesSheet } from '../../components/golf/EnterTimesSheet';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { CaptureStepProps } from './CaptureLayout';
import { CaptureSteps } from './CaptureSteps';
import { explainUnsupportedMethod } from './captureText';
import { ProblemStep } from './ProblemStep';

export function SwingCaptureScreen({
  navigation,
  route,
}: ScreenProps<'SwingCapture'>): ReactElement {
  const { method, kind } = route.params;
  const isFocused = useIsFocused();
  const explanation = explainUnsupportedMethod(method, kind, useServices());
  const [isEnteringTimes, setIsEnteringTimes] = useState(false);
  const [measureId, setMeasureId] = useState<string | null>(null);
  const stepProps: CaptureStepProps = {
    method,
    kind,
    onEnterTimes: () => setIsEnteringTimes(true),
    onSaved: setMeasureId,
  };
  // An effect, so that DiscardChangesGuard is released before the screen is replaced.
  useEffect(() => {
    if (measureId) {
      navigation.replace('SwingResult', { measureId });
    }
  }, [measureId, navigation]);
  return (
    <>
      {explanation ? (
        <ProblemStep {...stepProps} explanation={explanation} />
      ) : (
        <CaptureSteps
          key={method}
          {...stepProps}
          isFocused={isFocused}
          isSaved={measureId !== null}
        />
      )}
      {isEnteringTimes && (
        <EnterTimesSheet
          kind={kind}
          onSaved={setMeasureId}
          onClose={() => setIsEnteringTimes(false)}
        />
      )}
    </>
  );
}
