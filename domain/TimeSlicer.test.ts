import { TimeSlicer } from './TimeSlicer';

const TIME_SLICE_MS = 10;

beforeEach(() => vi.useFakeTimers({ toFake: ['Date'], now: 0 }));
afterEach(() => vi.useRealTimers());

describe('TimeSlicer', () => {
  it.each([
    [TIME_SLICE_MS - 1, 0],
    [TIME_SLICE_MS, 1],
  ])('after %d ms runs %d pending tasks', async (elapsedMs, taskCount) => {
    const timeSlicer = new TimeSlicer(TIME_SLICE_MS);
    const pendingTask = vi.fn();
    setTimeout(pendingTask, 0);
    vi.setSystemTime(elapsedMs);

    await timeSlicer.yieldIfExpired();

    expect(pendingTask).toHaveBeenCalledTimes(taskCount);
  });
});
