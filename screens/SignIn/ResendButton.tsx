import { useEffect, useState, type ReactElement } from 'react';
import { TextButton } from '../../components/TextButton';
import { formatClock } from '../../domain/format/time';
import { Caption } from '../../theme/text';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  sentAtMs: number;
  disabled: boolean;
  onPress(): void;
}

export function ResendButton({
  sentAtMs,
  disabled,
  onPress,
}: ResendButtonProps): ReactElement {
  // Reads the clock, because timers stop while the user is in the mail app.
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingS = Math.round(RESEND_DELAY_S - (nowMs - sentAtMs) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return remainingS > 0 ? (
    <Caption>Resend in {formatClock(remainingS)}</Caption>
  ) : (
    <TextButton label="Send a new code" disabled={disabled} onPress={onPress} />
  );
}
