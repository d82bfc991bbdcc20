import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type {
  IdentityProviderSummary,
  PendingIdentity,
} from '../../model/auth';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';
import { useIdentityProviders } from '../../stores/useIdentityProviders';
import { Caption } from '../../theme/text';

const PROVIDER_ICONS: Record<string, IconName | undefined> = {
  apple: 'apple',
  google: 'google',
};

interface ProviderButtonsProps {
  onCodeSent(identity: PendingIdentity): void;
}

export function ProviderButtons({
  onCodeSent,
}: ProviderButtonsProps): ReactElement | null {
  const { session } = useStores();
  const providers = useIdentityProviders();
  const { createSignal, abortTask } = useAbortController();
  const signIn = useMutation({
    mutationFn: ({ id }: IdentityProviderSummary) =>
      session.getState().signInWithProvider(id, createSignal()),
    onSuccess: pendingIdentity =>
      pendingIdentity && onCodeSent(pendingIdentity),
  });

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <Caption $align="center">or</Caption>
      {providers.map(provider => (
        <Button
          key={provider.id}
          icon={PROVIDER_ICONS[provider.id] ?? 'login'}
          label={`Continue with ${provider.name}`}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      {signIn.isPending && (
        <Notice
          message={`Finish signing in with ${signIn.variables.name}.`}
          action={{ label: 'Cancel', onPress: abortTask }}
        />
      )}
      <ErrorNotice error={signIn.error} />
    </>
  );
}
