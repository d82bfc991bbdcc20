import { createDevicePair } from '../../test/sync/createDevice';

const RATING = {
  name: 'Mona Vale',
  verdict: 'liked',
  ratedAt: '2026-01-01T00:00:00.000Z',
} as const;

it('does not parse an unchanged rating again after a sync', async () => {
  const { phone } = await createDevicePair();
  const { getState } = phone.artistRatings;
  getState().setRating('mona vale', RATING);
  const expectedRating = getState().ratings['mona vale'];

  await phone.syncNow();

  expect(getState().ratings['mona vale']).toBe(expectedRating);
});

it('parses a rating that another device has changed', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.artistRatings.getState().setRating('mona vale', RATING);
  await phone.syncNow();
  await tablet.syncNow();

  tablet.artistRatings
    .getState()
    .setRating('mona vale', { ...RATING, verdict: 'blocked' });
  await tablet.syncNow();
  await phone.syncNow();

  expect(phone.artistRatings.getState().ratings['mona vale'].verdict).toBe(
    'blocked',
  );
});
