import type { ReactElement } from 'react';
import { Caption } from '../theme/text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" $color="error">
      {message}
    </Caption>
  ) : null;
}
