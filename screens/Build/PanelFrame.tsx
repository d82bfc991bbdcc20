import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollPanel } from '../../components/ScrollPanel';
import { ImportStatus } from './import/ImportStatus';

/** The panel below the mode switch, with the status of an import above its footer. */
export function PanelFrame({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactElement {
  return (
    <ScrollPanel
      footer={
        <>
          <ImportStatus />
          {footer}
        </>
      }
    >
      {children}
    </ScrollPanel>
  );
}
