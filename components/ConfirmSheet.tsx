import type { ReactElement } from 'react';
import { Body } from '../theme/text';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that has no Undo. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button grow label={cancelLabel} onPress={onClose} />
          <Button
            grow
            variant="danger"
            label={confirmLabel}
            onPress={confirmAction}
          />
        </ButtonRow>
      }
    >
      <Body $color="textSecondary">{message}</Body>
    </Sheet>
  );
}
