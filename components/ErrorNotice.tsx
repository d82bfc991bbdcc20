import { useEffect, useState, type ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '../model/errors';
import { useIsOnline } from '../stores/useIsOnline';
import { Notice } from './Notice';
import type { TextButtonProps } from './TextButton';

interface ErrorNoticeProps {
  /** Nothing is shown for null or a cancelled request. */
  error: unknown;
  onRetry?(): void;
  /** What the user can do instead without a connection. */
  offlineAction?: TextButtonProps;
}

/** Shows the server's message, or "Needs connection" until the device reconnects. */
export function ErrorNotice({
  error,
  onRetry,
  offlineAction,
}: ErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const [offlineError, setOfflineError] = useState<unknown>(null);
  useEffect(() => {
    if (!isOnline) {
      setOfflineError(error);
    }
  }, [error, isOnline]);

  if (!error || hasErrorCode(error, 'cancelled')) {
    return null;
  }
  const message = getErrorMessage(error);
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  if (!hasErrorCode(error, 'network_unavailable')) {
    return <Notice tone="error" message={message} action={action} />;
  }
  if (isOnline && error === offlineError) {
    return action ? (
      <Notice message="You're back online." action={action} />
    ) : null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={message}
      action={offlineAction ?? action}
    />
  );
}
