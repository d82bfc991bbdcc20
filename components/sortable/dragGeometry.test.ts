import { findDropIndex, getRowShift, getScrollVelocity } from './dragGeometry';

describe('findDropIndex', () => {
  const layouts = [
    { y: 0, height: 60 },
    { y: 60, height: 60 },
    { y: 120, height: 200 },
    { y: 320, height: 60 },
  ];
  const dragSecondRowTo = y =>
    findDropIndex({ y, height: 60 }, 1, index => layouts[index]);

  it('keeps the index before the centre of a taller row', () => {
    expect(dragSecondRowTo(159)).toBe(1);
  });

  it('passes a row below at its centre', () => {
    expect(dragSecondRowTo(161)).toBe(2);
  });

  it('passes a row above at its centre', () => {
    expect(dragSecondRowTo(29)).toBe(0);
  });

  it('stops at the first row', () => {
    expect(dragSecondRowTo(-500)).toBe(0);
  });

  it('stops at the last row', () => {
    expect(dragSecondRowTo(5000)).toBe(3);
  });
});

describe('getRowShift', () => {
  const listShifts = (fromIndex, toIndex) =>
    [0, 1, 2, 3].map(index =>
      getRowShift({ fromIndex, toIndex, height: 60 }, index),
    );

  it('raises the rows that a downward drag has passed', () => {
    expect(listShifts(0, 2)).toEqual([0, -60, -60, 0]);
  });

  it('lowers the rows that an upward drag has passed', () => {
    expect(listShifts(3, 1)).toEqual([0, 60, 60, 0]);
  });
});

describe('getScrollVelocity', () => {
  it('is 0 in the middle of the viewport', () => {
    expect(getScrollVelocity(300, 100, 600)).toBe(0);
  });

  it('is negative near the top edge', () => {
    expect(getScrollVelocity(20, -100, 600)).toBeLessThan(0);
  });

  it('rises towards the bottom edge', () => {
    expect(getScrollVelocity(590, 100, 600)).toBeGreaterThan(
      getScrollVelocity(540, 100, 600),
    );
  });

  it('stops rising at the edge', () => {
    expect(getScrollVelocity(900, 100, 600)).toBe(
      getScrollVelocity(600, 100, 600),
    );
  });

  it('is 0 for a row that moves away from the edge', () => {
    expect(getScrollVelocity(570, -10, 600)).toBe(0);
  });
});
