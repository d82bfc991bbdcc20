import { TimeBuffer } from './TimeBuffer';

function getBufferedTimes(timesS) {
  const buffer = new TimeBuffer();
  timesS.forEach(timeS => buffer.addItem({ timeS }));
  return buffer.items.map(({ timeS }) => timeS);
}

describe('TimeBuffer', () => {
  it('discards items that are more than 5 s old', () => {
    expect(getBufferedTimes([0, 2, 4, 6])).toEqual([2, 4, 6]);
  });

  it('inserts a late item in time order', () => {
    expect(getBufferedTimes([1, 3, 2])).toEqual([1, 2, 3]);
  });

  it('discards every item when the clock restarts', () => {
    expect(getBufferedTimes([100, 101, 0, 1])).toEqual([0, 1]);
  });

  it('stays bounded when the timestamps stall', () => {
    expect(getBufferedTimes(Array(2500).fill(1))).toHaveLength(2000);
  });
});
