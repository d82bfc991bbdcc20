import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EnterTimesSheet } from '../../../components/golf/EnterTimesSheet';
import { METHOD_ICONS } from '../../../components/golf/swingOptions';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { formatCount } from '../../../domain/format/numbers';
import { KIND_NOUNS, METHOD_NAMES } from '../../../domain/golf/swingText';
import {
  captureMethodSchema,
  SWING_COUNT,
  type SwingKind,
} from '../../../model/swing';
import type { Navigation } from '../../../navigation/routes';
import { Column, Row } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { useLayoutSize } from '../../../theme/useLayoutSize';

/** The ways to measure a swing. `children` stand beside Enter times. */
export function MeasureButtons({
  kind,
  children,
}: PropsWithChildren<{ kind: SwingKind }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { isNarrow } = useLayoutSize();
  const [isEnteringTimes, setIsEnteringTimes] = useState(false);
  return (
    <Column $gap="sm">
      <SectionHeader title={`Measure your ${KIND_NOUNS[kind]}`}>
        <Caption>{formatCount(SWING_COUNT, KIND_NOUNS[kind])}, no club</Caption>
      </SectionHeader>
      <ButtonRow>
        {captureMethodSchema.options.map(method => (
          <Button
            key={method}
            grow
            icon={isNarrow ? undefined : METHOD_ICONS[method]}
            label={METHOD_NAMES[method]}
            accessibilityLabel={`Measure with ${method}`}
            onPress={() =>
              navigation.navigate('SwingCapture', { method, kind })
            }
          />
        ))}
      </ButtonRow>
      <Row $justify="space-evenly" $wrap>
        <TextButton
          icon={METHOD_ICONS.manual}
          label="Enter times"
          onPress={() => setIsEnteringTimes(true)}
        />
        {children}
      </Row>
      {isEnteringTimes && (
        <EnterTimesSheet
          kind={kind}
          onSaved={measureId =>
            navigation.navigate('SwingResult', { measureId })
          }
          onClose={() => setIsEnteringTimes(false)}
        />
      )}
    </Column>
  );
}
