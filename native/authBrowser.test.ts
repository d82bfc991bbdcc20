import { Linking } from 'react-native';
import { authBrowser } from './authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ InAppBrowser: {} }));

async function startFlow() {
  return {
    authorizationUrl: 'https://instep.test/export/music-kit',
    verifier: 'verifier',
  };
}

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
