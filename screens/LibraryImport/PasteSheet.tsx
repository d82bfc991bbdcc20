import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/themes';

const FIELD_HEIGHT = 160;

interface PasteSheetProps {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
  onClose(): void;
}

export function PasteSheet({
  text,
  onChange,
  onSubmit,
  onClose,
}: PasteSheetProps): ReactElement {
  return (
    <Sheet
      title="Paste a list"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label="Find these songs"
          disabled={text.trim() === ''}
          onPress={onSubmit}
        />
      }
    >
      <ListField
        autoFocus
        multiline
        autoCorrect={false}
        textAlignVertical="top"
        label="One song on each line"
        placeholder="Artist - Title"
        value={text}
        onChangeText={onChange}
      />
    </Sheet>
  );
}

const ListField = styled(TextField)`
  height: ${FIELD_HEIGHT}px;
  margin: ${SPACING.sm}px 0;
`;
