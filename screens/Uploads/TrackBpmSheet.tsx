import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { NumberField } from '../../components/NumberField';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { parseDecimal } from '../../domain/format/numbers';
import { uploadBpmSchema } from '../../model/upload';
import { Row } from '../../theme/layout';
import { Body } from '../../theme/text';

interface TrackBpmSheetProps {
  trackName: string;
  initialBpm?: number;
  isSaving?: boolean;
  saveError?: unknown;
  onSave(bpm: number): void;
  onClose(): void;
}

/** Edits a draft of a track's tempo. */
export function TrackBpmSheet({
  trackName,
  initialBpm,
  isSaving,
  saveError,
  onSave,
  onClose,
}: TrackBpmSheetProps): ReactElement {
  const initialText = initialBpm === undefined ? '' : formatBpm(initialBpm);
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const typedBpm = parseDecimal(text);
  const result = uploadBpmSchema.safeParse(typedBpm);

  function multiplyBpm(factor: number): void {
    if (typedBpm !== null) {
      setText(formatBpm(typedBpm * factor));
    }
  }

  function submitBpm(): void {
    setHasSubmitted(true);
    if (result.success) {
      onSave(result.data);
    }
  }

  return (
    <Sheet
      title="Song tempo"
      hasUnsavedInput={text !== initialText}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label="Save"
          isLoading={isSaving}
          onPress={submitBpm}
        />
      }
    >
      <Body $color="textSecondary" numberOfLines={2}>
        {trackName}
      </Body>
      <NumberField
        label="Beats per minute"
        autoFocus={initialBpm === undefined}
        value={text}
        error={hasSubmitted ? result.error?.issues[0].message : null}
        onChangeText={setText}
        onSubmitEditing={submitBpm}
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
      <ErrorNotice error={saveError} />
    </Sheet>
  );
}

function formatBpm(bpm: number): string {
  return String(Number(bpm.toFixed(1)));
}
