import { formatRideTitle } from './formatRideTitle';

describe('formatRideTitle', () => {
  it.each(['Sunday hills', 'Stage 12', 'Ventoux', 'A66'])(
    'keeps the name %s',
    name => {
      expect(formatRideTitle({ name, distanceM: 42_600 }, 'metric')).toBe(name);
    },
  );

  it.each(['18234567890_ACTIVITY', '2026-05-03-08-15-42', ''])(
    'replaces the name "%s" with the distance',
    name => {
      expect(formatRideTitle({ name, distanceM: 42_600 }, 'metric')).toBe(
        '42.6 km ride',
      );
    },
  );

  it('omits a distance of 0', () => {
    expect(formatRideTitle({ name: '', distanceM: 0 }, 'metric')).toBe('Ride');
  });
});
