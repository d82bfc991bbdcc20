import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Body, Title } from '../../theme/text';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { DeletionSummary } from './DeletionSummary';

const CONFIRMATION_TEXT = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { session } = useStores();
  const email = useStore(session, state => state.user?.email);
  const requireSignIn = useRequireSignIn();
  const [text, setText] = useState('');
  const deletion = useMutation({
    mutationFn: session.getState().deleteAccount,
  });

  async function deleteAccount(): Promise<void> {
    if (await requireSignIn()) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      header={<StackHeader title="Delete account" dismissal="close" />}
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
            <Button grow label="Cancel" onPress={navigation.goBack} />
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
      {email && (
        <Body $color="textSecondary">
          This deletes the account of <Body>{email}</Body> on every device.
        </Body>
      )}
      <DeletionSummary />
    </Screen>
  );
}
