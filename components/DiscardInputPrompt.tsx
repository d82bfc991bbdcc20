import type { ReactElement } from 'react';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';

interface DiscardInputPromptProps {
  onKeep(): void;
  onDiscard(): void;
}

/** Replaces the footer of a sheet that is about to close with unsaved input. */
export function DiscardInputPrompt({
  onKeep,
  onDiscard,
}: DiscardInputPromptProps): ReactElement {
  return (
    <>
      <Notice tone="warning" message="Close without saving?" />
      <ButtonRow>
        <Button grow label="Keep editing" onPress={onKeep} />
        <Button grow variant="danger" label="Discard" onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
