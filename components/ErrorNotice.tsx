import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '../model/errors';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Nothing is shown for null or a cancelled request. */
  error: unknown;
  onRetry?(): void;
}

/** Shows the server's message, or "Needs connection". */
export function ErrorNotice({
  error,
  onRetry,
}: ErrorNoticeProps): ReactElement | null {
  if (!error || hasErrorCode(error, 'cancelled')) {
    return null;
  }
  const message = getErrorMessage(error);
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return hasErrorCode(error, 'network_unavailable') ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={message}
      action={action}
    />
  ) : (
    <Notice tone="error" message={message} action={action} />
  );
}
