import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameSheetProps {
  title: string;
  initialName: string;
  /** Its error messages are written for the user. */
  schema: z.ZodType<string>;
  /** Returns false when the value was not stored. The sheet then stays open. */
  onSave(text: string): boolean;
  onClose(): void;
}

/** Edits a draft of a name. */
export function NameSheet({
  title,
  initialName,
  schema,
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (result.success && onSave(result.data)) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={text !== initialName}
      onClose={onClose}
      footer={
        <Button variant="primary" label="Save name" onPress={submitText} />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={text}
        error={hasSubmitted ? result.error?.issues[0].message : null}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
