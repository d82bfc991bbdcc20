import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../model/errors';
import {
  completeSignIn,
  expireStoredSession,
} from '../../test/phone/sessionSteps';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
  signInDevice,
} from '../../test/phone/renderApp';
import { chooseMenuAction, openShelf } from '../../test/phone/shelfSteps';
import { storePlaylist } from '../../test/sync/serverPlaylists';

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
    await openShelf(['Private run']);
    await chooseMenuAction('Delete');
    await pressByRole('tab', 'Profile');

    await pressButton('Sign out');

    expect(screen.queryByText('Deleted “Private run”')).toBeNull();
  });

  it('shows no toast for a request that ends afterwards', async () => {
    const services = await signInDevice();
    const { id } = await storePlaylist(services.api, 'Private run');
    let rejectRequest;
    services.api.generation.generatePlaylist = () =>
      new Promise((_resolve, reject) => (rejectRequest = reject));
    await renderAppAtPath(`playlist/${id}`, services);
    await pressButton('More actions');
    await pressButton(/^Regenerate/);
    await advanceTime(1000);
    await pressButton('Back');
    await pressByRole('tab', 'Profile');
    await pressButton('Sign out');

    await act(async () => rejectRequest(new ApiError('not_found', 'Too late')));

    expect(screen.queryByText('Too late')).toBeNull();
  });
});
