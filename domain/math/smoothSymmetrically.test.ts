import { smoothSymmetrically } from './smoothSymmetrically';

it('averages a peak with its neighbours', () => {
  expect(smoothSymmetrically([0, 0, 9, 0, 0], 1)).toEqual([0, 3, 3, 3, 0]);
});

it('keeps a linear trend at both ends', () => {
  expect(smoothSymmetrically([1, 2, 3, 4, 5], 2)).toEqual([1, 2, 3, 4, 5]);
});
