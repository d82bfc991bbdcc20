import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/TextField';
import { emailSchema } from '../../model/auth';
import type { CodeRecipient } from '../../stores/pendingCode';
import { useStores } from '../../stores/StoresContext';
import { Body, Title } from '../../theme/text';
import { ProviderButtons } from './ProviderButtons';

interface EmailStepProps {
  title: string;
  message: string;
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(recipient: CodeRecipient): void;
}

export function EmailStep({
  title,
  message,
  email,
  onChangeEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { session } = useStores();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedEmail = emailSchema.safeParse(email);
  const codeRequest = useMutation({
    mutationFn: session.getState().requestCode,
    onSuccess: (_result, recipientEmail) =>
      onCodeSent({ email: recipientEmail }),
  });

  function submitEmail(): void {
    setHasSubmitted(true);
    if (parsedEmail.success && !codeRequest.isPending) {
      codeRequest.mutate(parsedEmail.data);
    }
  }

  return (
    <>
      <Title>{title}</Title>
      <Body $color="textSecondary">{message}</Body>
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={email}
        error={hasSubmitted ? parsedEmail.error?.issues[0].message : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        variant="primary"
        label="Email me a code"
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <ProviderButtons onCodeSent={onCodeSent} />
    </>
  );
}
