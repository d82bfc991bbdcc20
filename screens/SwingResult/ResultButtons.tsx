import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { EnterTimesSheet } from '../../components/golf/EnterTimesSheet';
import { isCapturedMeasure } from '../../domain/golf/swingMeasure';
import type { SwingMeasure } from '../../model/swing';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useLayoutSize } from '../../theme/useLayoutSize';

export function ResultButtons({
  measure,
}: {
  measure: SwingMeasure;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build, golf } = useStores();
  const { isNarrow } = useLayoutSize();
  const [isEditing, setIsEditing] = useState(false);

  function applyTempo(): void {
    golf.getState().selectMeasure(measure);
    build.getState().updateSettings({ mode: 'golf' });
    navigation.popTo('Tabs', { screen: 'Build' });
    navigation.navigate('Tuning');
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
