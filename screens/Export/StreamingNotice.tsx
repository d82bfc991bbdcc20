import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { NEEDS_CONNECTION_MESSAGE } from '../../model/errors';

interface StreamingNoticeProps {
  isOnline: boolean;
  error: unknown;
  onRetry(): void;
}

/** Says why the sheet offers no streaming service. */
export function StreamingNotice({
  isOnline,
  error,
  onRetry,
}: StreamingNoticeProps): ReactElement {
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={NEEDS_CONNECTION_MESSAGE}
        detail="Go online to export to a streaming service, or save a file now."
      />
    );
  }
  return error ? (
    <ErrorNotice error={error} onRetry={onRetry} />
  ) : (
    <Notice message="Streaming export isn't set up here. A playlist transfer app can take the CSV file to any service." />
  );
}
