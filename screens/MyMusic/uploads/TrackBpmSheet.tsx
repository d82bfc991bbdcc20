import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { parseDecimal } from '../../../domain/format/numbers';
import { uploadBpmSchema } from '../../../model/upload';
import { Body } from '../../../theme/text';
import { BpmField } from '../BpmField';

interface TrackBpmSheetProps {
  trackName: string;
  onSave(bpm: number): void;
  onClose(): void;
}

/** Asks for the tempo of a track that has no steady beat. */
export function TrackBpmSheet({
  trackName,
  onSave,
  onClose,
}: TrackBpmSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = uploadBpmSchema.safeParse(parseDecimal(text));

  function submitBpm(): void {
    setHasSubmitted(true);
    if (result.success) {
      onSave(result.data);
    }
  }

  return (
    <Sheet
      title="Song tempo"
      hasUnsavedInput={text !== ''}
      onClose={onClose}
      footer={<Button variant="primary" label="Save" onPress={submitBpm} />}
    >
      <Body $color="textSecondary" numberOfLines={2}>
        {trackName}
      </Body>
      <BpmField
        autoFocus
        value={text}
        error={hasSubmitted ? result.error?.issues[0].message : null}
        onChangeText={setText}
        onSubmitEditing={submitBpm}
      />
    </Sheet>
  );
}
