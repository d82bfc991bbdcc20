import { screen } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  renderAppAtPath,
  setOnline,
} from '../../test/phone/renderApp';

async function requestCode(email = 'runner@example.com') {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

describe('email sign-in', () => {
  it('explains a malformed address beside the field', async () => {
    await renderAppAtPath('sign-in');

    await requestCode('runner');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an email address/,
    );
  });

  it('shows "Needs connection" while offline', async () => {
    await setOnline(await renderAppAtPath('sign-in'), false);

    await requestCode();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('shows an inline error for a rejected code', async () => {
    await renderAppAtPath('sign-in');
    await requestCode();

    await enterText('Six-digit code', '111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /That code isn't right/,
    );
  });

  it('returns to the previous screen after a pasted code', async () => {
    await renderAppAtPath('sign-in');
    await requestCode();

    await enterText(
      'Six-digit code',
      ` ${FAKE_SIGN_IN_CODE.slice(0, 3)} ${FAKE_SIGN_IN_CODE.slice(3)}`,
    );

    expect(
      await screen.findByRole('heading', { name: 'Build' }),
    ).toBeOnTheScreen();
  });

  it('replaces a rejected code with a pasted one', async () => {
    await renderAppAtPath('sign-in');
    await requestCode();
    await enterText('Six-digit code', '111111');
    await screen.findByRole('alert');

    await enterText('Six-digit code', '111111222222');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
      '222222',
    );
  });

  it('goes back from the code to the typed address', async () => {
    await renderAppAtPath('sign-in');
    await requestCode('runner@example.org');

    await pressButton('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'runner@example.org',
    );
  });

  it('offers a new code after 30 seconds', async () => {
    await renderAppAtPath('sign-in');
    await requestCode();

    await advanceTime(30_000);

    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });
});

describe('a restart during the code step', () => {
  let services;

  beforeEach(async () => {
    services = await renderAppAtPath('profile');
    await pressButton('Sign in');
    await requestCode();
  });

  async function restartApp() {
    screen.unmount();
    await renderApp(services);
  }

  it('accepts the code and returns to the screen that asked for it', async () => {
    await restartApp();

    await enterText('Six-digit code', FAKE_SIGN_IN_CODE);

    expect(
      await screen.findByRole('button', { name: 'Sign out' }),
    ).toBeOnTheScreen();
  });

  it('offers a new code at once when the delay has passed', async () => {
    jest.setSystemTime(Date.now() + 60_000);

    await restartApp();

    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });

  it.each([
    ['has expired', () => jest.setSystemTime(Date.now() + 600_000)],
    ['was abandoned', () => pressButton('Use another email')],
    ['was used', () => enterText('Six-digit code', FAKE_SIGN_IN_CODE)],
  ])('opens Build when the code %s', async (_name, endCodeStep) => {
    await endCodeStep();

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Build' })).toBeOnTheScreen();
  });
});

describe('third-party sign-in', () => {
  const APPLE = { id: 'apple', name: 'Apple' };
  const GOOGLE = { id: 'google', name: 'Google' };

  function createServicesWithProviders(providers = [APPLE, GOOGLE]) {
    const services = createTestServices();
    services.api.auth.listProviders = async () => providers;
    return services;
  }

  it('is not offered when the server has no provider', async () => {
    await renderAppAtPath('sign-in');

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  it('is not offered on iOS without Apple', async () => {
    await renderAppAtPath('sign-in', createServicesWithProviders([GOOGLE]));
    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  it.each(['Apple', 'Google'])(
    "has %s's white button in the dark theme",
    async name => {
      await renderAppAtPath('sign-in', createServicesWithProviders());

      expect(
        await screen.findByRole('button', { name: `Continue with ${name}` }),
      ).toHaveStyle({ backgroundColor: '#FFFFFF' });
    },
  );

  it('asks for the emailed code when the provider does not host the mailbox', async () => {
    const services = createServicesWithProviders();
    services.authBrowser.runFlow.mockResolvedValue({
      code: 'code',
      verifier: 'verifier',
    });
    services.api.auth.redeemProviderSignIn = async () => ({
      email: 'runner@example.com',
      identityToken: 'token',
    });
    await renderAppAtPath('sign-in', services);

    await pressButton('Continue with Google');

    expect(
      await screen.findByRole('heading', { name: 'Check your email' }),
    ).toBeOnTheScreen();
  });

  it('can be started again after the user closes the browser', async () => {
    const services = createServicesWithProviders();
    services.authBrowser.runFlow.mockResolvedValue(null);
    await renderAppAtPath('sign-in', services);

    await pressButton('Continue with Google');

    expect(
      await screen.findByRole('button', {
        name: 'Continue with Google',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });
});
