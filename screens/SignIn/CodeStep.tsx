import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '../../model/auth';
import { hasErrorCode } from '../../model/errors';
import type { CodeRecipient, PendingCode } from '../../stores/pendingCode';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { Body, Title } from '../../theme/text';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  pendingCode: PendingCode;
  submitLabel: string;
  onCodeSent(recipient: CodeRecipient): void;
  onChangeEmail(): void;
}

export function CodeStep({
  pendingCode: { recipient, sentAtMs },
  submitLabel,
  onCodeSent,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { showToast } = useToasts();
  const { requestCode, signInWithCode } = useStores().session.getState();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      signInWithCode({ ...recipient, code: enteredCode }),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(recipient.email),
    onMutate: verification.reset,
    onSuccess() {
      setCode('');
      onCodeSent(recipient);
      showToast('We sent a new code');
    },
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  return (
    <>
      <Title>Check your email</Title>
      <Body $color="textSecondary">
        We sent a six-digit code to <Body>{recipient.email}</Body>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MIN} minutes.
      </Body>
      <CodeInput
        code={code}
        hasError={hasErrorCode(verification.error, 'invalid_code')}
        onChange={changeCode}
      />
      <ErrorNotice error={verification.error ?? resend.error} />
      <Button
        variant="primary"
        label={submitLabel}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Row $justify="space-between" $wrap>
        <TextButton label="Use another email" onPress={onChangeEmail} />
        <ResendButton
          key={sentAtMs}
          sentAtMs={sentAtMs}
          disabled={resend.isPending}
          onPress={resend.mutate}
        />
      </Row>
    </>
  );
}
