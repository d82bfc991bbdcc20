import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { METHOD_ICONS } from '../../components/golf/swingOptions';
import { formatCount } from '../../domain/format/numbers';
import { KIND_NOUNS, METHOD_NAMES } from '../../domain/golf/swingText';
import {
  captureMethodSchema,
  SWING_COUNT,
  type CaptureMethod,
  type SwingKind,
} from '../../model/swing';
import type { Navigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { explainUnsupportedMethod } from './captureText';

const METHOD_DETAILS: Record<CaptureMethod, string> = {
  phone: 'Hold it like a club',
  camera: 'Prop your phone up and film yourself',
  watch: 'Wear a paired watch',
};

interface CaptureMethodSheetProps {
  kind: SwingKind;
  onClose(): void;
}

/** Opens Swing Capture with the chosen method. An unsupported method is disabled and shows the reason. */
export function CaptureMethodSheet({
  kind,
  onClose,
}: CaptureMethodSheetProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const services = useServices();
  return (
    <ActionSheet
      title={`Measure ${formatCount(SWING_COUNT, KIND_NOUNS[kind])}, no club`}
      actions={captureMethodSchema.options.map(method => {
        const problem = explainUnsupportedMethod(method, kind, services);
        return {
          icon: METHOD_ICONS[method],
          label: METHOD_NAMES[method],
          detail: problem?.title ?? METHOD_DETAILS[method],
          hasChevron: problem === null,
          disabled: problem !== null,
          onPress: () => navigation.navigate('SwingCapture', { method, kind }),
        };
      })}
      onClose={onClose}
    />
  );
}
