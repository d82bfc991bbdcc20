import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { authBrowser } from './authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { openAuth: jest.fn(), closeAuth: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

async function startFlow() {
  return {
    authorizationUrl: 'https://instep.test/export/music-kit',
    verifier: 'verifier',
  };
}

describe('a flow in an authentication session', () => {
  it('returns the code of the redirect', async () => {
    InAppBrowser.openAuth.mockResolvedValueOnce({
      type: 'success',
      url: 'app.instep://authorized?code=code',
    });

    const redemption = await authBrowser.runFlow(
      startFlow,
      new AbortController().signal,
    );

    expect(redemption).toEqual({ code: 'code', verifier: 'verifier' });
  });

  it('returns null when the user closes the browser', async () => {
    InAppBrowser.openAuth.mockResolvedValueOnce({ type: 'cancel' });

    const redemption = await authBrowser.runFlow(
      startFlow,
      new AbortController().signal,
    );

    expect(redemption).toBeNull();
  });

  it('closes a pending session when the signal aborts', async () => {
    const controller = new AbortController();
    InAppBrowser.openAuth.mockImplementationOnce(
      () => new Promise(() => controller.abort()),
    );

    const redemption = await authBrowser.runFlow(startFlow, controller.signal);

    expect(redemption).toBeNull();
    expect(InAppBrowser.closeAuth).toHaveBeenCalledTimes(1);
  });

  it('ignores an abort after the session has ended', async () => {
    const controller = new AbortController();
    InAppBrowser.openAuth.mockResolvedValueOnce({ type: 'cancel' });
    await authBrowser.runFlow(startFlow, controller.signal);

    controller.abort();

    expect(InAppBrowser.closeAuth).not.toHaveBeenCalled();
  });
});

describe('a flow that requires pop-up windows', () => {
  it('returns the code that the browser app redirects with', async () => {
    jest.mocked(Linking.openURL).mockImplementationOnce(async () => {
      const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
      listener({ url: 'app.instep://shelf' });
      listener({ url: 'app.instep://authorized?code=code' });
    });

    const redemption = await authBrowser.runFlow(
      startFlow,
      new AbortController().signal,
      { requiresPopups: true },
    );

    expect(redemption).toEqual({ code: 'code', verifier: 'verifier' });
  });

  it('returns null when the user cancels', async () => {
    const controller = new AbortController();
    jest
      .mocked(Linking.openURL)
      .mockImplementationOnce(async () => controller.abort());

    expect(
      await authBrowser.runFlow(startFlow, controller.signal, {
        requiresPopups: true,
      }),
    ).toBeNull();
  });
});
