import { useEffect, useRef } from 'react';
import type { Connection } from '../../model/export';
import { useIsOnline } from '../../stores/useIsOnline';
import type { ExportFlow } from './useExportFlow';

interface OneTapOptions {
  isEnabled: boolean;
  isLoading: boolean;
  /** The connection of the default service. */
  connection: Connection | undefined;
}

/** Once the sheet has loaded, starts an export to `connection` unless an earlier job is open. */
export function useOneTapExport(
  flow: ExportFlow,
  { isEnabled, isLoading, connection }: OneTapOptions,
): void {
  const isOnline = useIsOnline();
  const mayStartRef = useRef(isEnabled);
  useEffect(() => {
    if (mayStartRef.current && !isLoading) {
      mayStartRef.current = false;
      if (connection?.status === 'connected' && isOnline && !flow.isJobOpen) {
        flow.startExport(connection.service);
      }
    }
  });
}
