import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import type {
  IdentityProviderSummary,
  PendingIdentity,
} from '../../model/auth';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';
import { useIdentityProviders } from '../../stores/useIdentityProviders';
import { Caption } from '../../theme/text';
import { ProviderButton } from './ProviderButton';

interface ProviderButtonsProps {
  onCodeSent(identity: PendingIdentity): void;
}

export function ProviderButtons({
  onCodeSent,
}: ProviderButtonsProps): ReactElement | null {
  const { session } = useStores();
  const providers = selectPermittedProviders(useIdentityProviders());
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
        <ProviderButton
          key={provider.id}
          provider={provider}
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

/** App Store Review Guideline 4.8 permits a third-party sign-in only beside one such as Apple's. */
function selectPermittedProviders(
  providers: IdentityProviderSummary[],
): IdentityProviderSummary[] {
  const hasApple = providers.some(({ id }) => id === 'apple');
  return Platform.OS === 'ios' && !hasApple ? [] : providers;
}
