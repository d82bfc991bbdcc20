import type { PropsWithChildren, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import './sheet.css';

export function OverlayView({ children }: PropsWithChildren): ReactElement {
  return createPortal(
    <div className="sheet-overlay">{children}</div>,
    document.body,
  );
}
