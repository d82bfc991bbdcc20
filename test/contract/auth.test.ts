import { randomUUID } from 'node:crypto';
import { describeApiContract } from './describeApiContract';

describeApiContract(({ createClient, getCode, signIn }) => {
  it('signs two devices in to one account', async () => {
    const phone = await signIn();

    const tablet = await signIn(phone.user.email);

    expect(tablet.user).toEqual(phone.user);
  });

  it('rejects a malformed address', async () => {
    await expect(
      createClient().auth.requestCode('runner'),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('rejects a wrong code', async () => {
    const { auth } = createClient();
    const email = 'wrong@example.com';
    await auth.requestCode(email);
    const code = getCode(email) === '000000' ? '000001' : '000000';

    await expect(auth.verifyCode({ email, code })).rejects.toThrow(
      "That code isn't right",
    );
  });

  it('rejects a code that was already used', async () => {
    const { api, user } = await signIn();

    await expect(
      api.auth.verifyCode({ email: user.email, code: getCode(user.email) }),
    ).rejects.toThrow('That code no longer works');
  });

  it('creates a new account for the address of a deleted one', async () => {
    const { api, user } = await signIn();

    await api.auth.deleteAccount();

    expect((await signIn(user.email)).user.id).not.toBe(user.id);
  });

  it('rejects an authenticated call after sign-out', async () => {
    const { api } = await signIn();

    await api.auth.signOut();

    await expect(api.auth.deleteAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('reports a deletion to a device without a session', async () => {
    const { api, user } = await signIn();

    await api.auth.deleteAccount();

    expect(await createClient().auth.isAccountDeleted(user)).toBe(true);
  });

  it('does not report an existing account as deleted', async () => {
    const { user } = await signIn();

    expect(await createClient().auth.isAccountDeleted(user)).toBe(false);
  });

  it('does not report an account that the database lacks as deleted', async () => {
    await signIn();
    const account = { id: randomUUID(), createdAt: '2020-01-01T00:00:00.000Z' };

    expect(await createClient().auth.isAccountDeleted(account)).toBe(false);
  });

  it('tells another device that the account was deleted', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.user.email);
    const listener = vi.fn();
    tablet.api.auth.subscribeToSessionEnd(listener);
    await phone.api.auth.deleteAccount();

    await tablet.api.catalog.searchSongs('light');

    expect(listener.mock.calls).toEqual([['account_deleted']]);
  });
});
