import { cacheCharts } from './cacheCharts';

const POP = { language: 'en', genre: 'pop', artistIds: ['tides', 'gulls'] };

afterEach(() => {
  vi.useRealTimers();
});

describe('cacheCharts', () => {
  it('serves another length of a chart without a second query', async () => {
    const findCharts = cacheCharts(vi.fn().mockResolvedValueOnce([POP]));
    await findCharts([POP], 1);

    expect(await findCharts([POP], 2)).toEqual([POP]);
  });

  it('finds a chart as soon as it exists', async () => {
    const findCharts = cacheCharts(
      vi.fn().mockResolvedValueOnce([]).mockResolvedValueOnce([POP]),
    );
    await findCharts([POP], 2);

    expect(await findCharts([POP], 2)).toEqual([POP]);
  });

  it('reads a chart again after a minute', async () => {
    vi.useFakeTimers();
    const findCharts = cacheCharts(
      vi.fn().mockResolvedValueOnce([POP]).mockResolvedValueOnce([]),
    );
    await findCharts([POP], 2);

    vi.advanceTimersByTime(61_000);

    expect(await findCharts([POP], 2)).toEqual([]);
  });
});
