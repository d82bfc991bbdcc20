import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import type { User } from '../../model/user';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Body, Title } from '../../theme/text';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { DeletionSummary } from './DeletionSummary';

const CONFIRMATION_TEXT = 'DELETE';
const HEADER = <StackHeader title="Delete account" dismissal="close" />;

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const user = useStore(useStores().session, state => state.user);
  if (user) {
    return <DeletionForm user={user} onCancel={navigation.goBack} />;
  }
  return (
    <Screen header={HEADER}>
      <EmptyState
        illustration="account-cancel-outline"
        title="Which account?"
        message="Sign in to the account you want to delete. You confirm after that."
      >
        <Button
          variant="primary"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
      </EmptyState>
    </Screen>
  );
}

interface DeletionFormProps {
  user: User;
  onCancel(): void;
}

function DeletionForm({ user, onCancel }: DeletionFormProps): ReactElement {
  const { session } = useStores();
  const requireSignIn = useRequireSignIn();
  const [text, setText] = useState('');
  const deletion = useMutation({
    mutationFn: session.getState().deleteAccount,
  });

  async function deleteAccount(): Promise<void> {
    if (await requireSignIn('deleteAccount')) {
      deletion.mutate(user.id);
    }
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_TEXT} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={text}
            onChangeText={setText}
          />
          <ErrorNotice error={deletion.error} />
          <ButtonRow>
            <Button grow label="Cancel" onPress={onCancel} />
            <Button
              grow
              variant="danger"
              label="Delete account"
              disabled={text.trim() !== CONFIRMATION_TEXT}
              isLoading={deletion.isPending}
              onPress={deleteAccount}
            />
          </ButtonRow>
        </>
      }
    >
      <Title>This can't be undone</Title>
      <Body $color="textSecondary">
        This deletes the account of <Body>{user.email}</Body> on every device.
      </Body>
      <DeletionSummary />
    </Screen>
  );
}
