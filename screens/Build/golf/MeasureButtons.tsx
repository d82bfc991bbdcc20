import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button, ButtonRow } from '../../../components/Button';
import { EnterTimesSheet } from '../../../components/golf/EnterTimesSheet';
import { METHOD_ICONS } from '../../../components/golf/swingOptions';
import { formatCount } from '../../../domain/format/numbers';
import { KIND_NOUNS, METHOD_NAMES } from '../../../domain/golf/swingText';
import {
  captureMethodSchema,
  SWING_COUNT,
  type CaptureMethod,
  type SwingKind,
} from '../../../model/swing';
import type { Navigation } from '../../../navigation/routes';

const METHOD_DETAILS: Record<CaptureMethod, string> = {
  phone: 'Hold it like a club',
  camera: 'Prop your phone up and film yourself',
  watch: 'Wear a paired watch',
};

/** Measure, which offers the capture methods in a sheet, and Enter times. */
export function MeasureButtons({ kind }: { kind: SwingKind }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [openSheet, setOpenSheet] = useState<'methods' | 'times' | null>(null);
  return (
    <>
      <ButtonRow>
        <Button
          grow
          icon="golf"
          label="Measure"
          onPress={() => setOpenSheet('methods')}
        />
        <Button
          grow
          icon={METHOD_ICONS.manual}
          label="Enter times"
          onPress={() => setOpenSheet('times')}
        />
      </ButtonRow>
      {openSheet === 'methods' && (
        <ActionSheet
          title={`Measure ${formatCount(SWING_COUNT, KIND_NOUNS[kind])}, no club`}
          actions={captureMethodSchema.options.map(method => ({
            icon: METHOD_ICONS[method],
            label: METHOD_NAMES[method],
            detail: METHOD_DETAILS[method],
            hasChevron: true,
            onPress: () =>
              navigation.navigate('SwingCapture', { method, kind }),
          }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'times' && (
        <EnterTimesSheet
          kind={kind}
          onSaved={measureId =>
            navigation.navigate('SwingResult', { measureId })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
