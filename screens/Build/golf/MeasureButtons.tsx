import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EnterTimesSheet } from '../../../components/golf/EnterTimesSheet';
import { METHOD_ICONS } from '../../../components/golf/swingOptions';
import type { SwingKind } from '../../../model/swing';
import type { Navigation } from '../../../navigation/routes';
import { CaptureMethodSheet } from '../../SwingCapture/CaptureMethodSheet';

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
        <CaptureMethodSheet kind={kind} onClose={() => setOpenSheet(null)} />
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
