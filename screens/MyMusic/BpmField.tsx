import type { ReactElement } from 'react';
import { NumberField } from '../../components/NumberField';
import { TextButton } from '../../components/TextButton';
import { parseDecimal } from '../../domain/format/numbers';
import { Row } from '../../theme/layout';

interface BpmFieldProps {
  value: string;
  error?: string | null;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

/** A song's tempo as text, with buttons that halve and double it. */
export function BpmField(props: BpmFieldProps): ReactElement {
  const typedBpm = parseDecimal(props.value);

  function multiplyBpm(factor: number): void {
    if (typedBpm !== null) {
      props.onChangeText(formatBpm(typedBpm * factor));
    }
  }

  return (
    <NumberField
      {...props}
      label="Beats per minute"
      trailing={
        <Row $gap="lg">
          <TextButton
            label="Half"
            disabled={typedBpm === null}
            onPress={() => multiplyBpm(0.5)}
          />
          <TextButton
            label="Double"
            disabled={typedBpm === null}
            onPress={() => multiplyBpm(2)}
          />
        </Row>
      }
    />
  );
}

export function formatBpm(bpm: number): string {
  return String(Number(bpm.toFixed(1)));
}
