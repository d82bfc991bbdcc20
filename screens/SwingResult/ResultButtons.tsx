import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { EnterTimesSheet } from '../../components/golf/EnterTimesSheet';
import { createGolfTarget } from '../../domain/golf/createGolfTarget';
import {
  calculateMeanSwing,
  isCapturedMeasure,
} from '../../domain/golf/swingMeasure';
import type { SwingMeasure } from '../../model/swing';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useOpenTuning } from '../Tuning/useOpenTuning';

export function ResultButtons({
  measure,
}: {
  measure: SwingMeasure;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build, golf } = useStores();
  const openTuning = useOpenTuning();
  const { isNarrow } = useLayoutSize();
  const [isEditing, setIsEditing] = useState(false);

  function applyTempo(): void {
    const { settings, updateSettings } = build.getState();
    golf.getState().selectMeasure(measure);
    updateSettings({ mode: 'golf' });
    navigation.popTo('Tabs', { screen: 'Build' });
    openTuning(
      createGolfTarget(calculateMeanSwing(measure), null, settings.durationS),
    );
  }

  return (
    <ButtonRow>
      {isCapturedMeasure(measure) ? (
        <Button
          grow
          label={isNarrow ? 'Remeasure' : 'Measure again'}
          onPress={() =>
            navigation.replace('SwingCapture', {
              method: measure.method,
              kind: measure.kind,
            })
          }
        />
      ) : (
        <Button grow label="Edit times" onPress={() => setIsEditing(true)} />
      )}
      <Button
        grow
        variant="primary"
        label="Use this tempo"
        onPress={applyTempo}
      />
      {isEditing && (
        <EnterTimesSheet
          kind={measure.kind}
          measure={measure}
          onClose={() => setIsEditing(false)}
        />
      )}
    </ButtonRow>
  );
}
