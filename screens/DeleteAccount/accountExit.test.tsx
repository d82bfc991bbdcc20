import { act, screen } from '@testing-library/react-native';
import { showToast } from '../../components/ToastHost';
import {
  completeSignIn,
  expireStoredSession,
} from '../../test/phone/sessionSteps';
import {
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
  signInDevice,
} from '../../test/phone/renderApp';

async function confirmDeletion() {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete account');
}

describe('Delete account with an expired sign-in', () => {
  let deleteAccount;

  beforeEach(async () => {
    const services = expireStoredSession(await signInDevice());
    deleteAccount = jest.spyOn(services.api.auth, 'deleteAccount');
    await renderAppAtPath('delete-account', services);
    await confirmDeletion();
  });

  it('deletes the account after it signs in again', async () => {
    await completeSignIn('runner@example.com');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('deletes nothing after another account signs in', async () => {
    await completeSignIn('rider@example.com');

    expect(deleteAccount).not.toHaveBeenCalled();
  });
});

it('asks a guest to confirm a deletion only after the sign-in', async () => {
  await renderAppAtPath('delete-account');
  await pressButton('Sign in');

  await completeSignIn('rider@example.com');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

describe('Sign out', () => {
  it('clears the search text', async () => {
    await renderAppAtPath('bpm', await signInDevice());
    await pressByRole('radio', 'Search');
    await enterText('Song or artist', 'private demo');
    await pressByRole('tab', 'Profile');

    await pressButton('Sign out');

    await pressByRole('tab', 'BPM');
    await pressByRole('radio', 'Search');
    expect(screen.getByLabelText('Song or artist')).toHaveDisplayValue('');
  });

  it('hides a toast', async () => {
    await renderAppAtPath('profile', await signInDevice());
    act(() => showToast('Deleted “Private demo”'));

    await pressButton('Sign out');

    expect(screen.queryByText('Deleted “Private demo”')).toBeNull();
  });
});
