import { manualSwingSchema } from './swing';

const getIssues = swing =>
  manualSwingSchema.safeParse(swing).error?.issues ?? [];

describe('manualSwingSchema', () => {
  it('accepts the limits 2.0 s and 0.1 s', () => {
    expect(getIssues({ backswingS: 2, downswingS: 0.1 })).toEqual([]);
  });

  it.each([0.09, 2.01, NaN])('rejects a downswing of %f s', downswingS => {
    expect(getIssues({ backswingS: 0.8, downswingS })).toMatchObject([
      { path: ['downswingS'], message: 'Enter 0.1 to 2.0 seconds.' },
    ]);
  });

  it('rejects a backswing that equals the downswing', () => {
    expect(getIssues({ backswingS: 0.5, downswingS: 0.5 })).toMatchObject([
      {
        path: ['backswingS'],
        message: 'The backswing must be longer than the downswing.',
      },
    ]);
  });
});
