import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ButtonRow } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { CaptureMethod, SwingKind } from '../../model/swing';

/** What every step of Swing Capture receives. */
export interface CaptureStepProps {
  method: CaptureMethod;
  kind: SwingKind;
  onEnterTimes(): void;
  onSaved(measureId: string): void;
}

interface CaptureLayoutProps extends PropsWithChildren {
  method: CaptureMethod;
  buttons: ReactNode;
}

export function CaptureLayout({
  method,
  buttons,
  children,
}: CaptureLayoutProps): ReactElement {
  return (
    <Screen
      header={
        <StackHeader dismissal="close" title={`Measure with ${method}`} />
      }
      footer={<ButtonRow>{buttons}</ButtonRow>}
    >
      {children}
    </Screen>
  );
}
