import { describeApiContract } from './describeApiContract';

const request = {
  mode: 'tempo',
  targetBpm: 160,
  durationS: 1800,
  tuning: {},
  randomSeed: 1,
};

describeApiContract(({ createClient }) => {
  it('fills the requested length at the default tolerance', async () => {
    expect(
      await createClient().generation.generatePlaylist(request),
    ).toMatchObject({ appliedToleranceBpm: 2, shortfallS: 0 });
  });

  it('returns the same playlist for the same randomSeed', async () => {
    const { generation } = createClient();

    expect(await generation.generatePlaylist(request)).toEqual(
      await generation.generatePlaylist(request),
    );
  });

  it('rejects a tempo above 200 BPM', async () => {
    await expect(
      createClient().generation.generatePlaylist({
        ...request,
        targetBpm: 201,
      }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('rejects an aborted request', async () => {
    await expect(
      createClient().generation.generatePlaylist(request, AbortSignal.abort()),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('swaps the track at a position', async () => {
    const { generation } = createClient();
    const { tracks } = await generation.generatePlaylist(request);

    const revision = await generation.revisePlaylist({
      ...request,
      tracks,
      change: { type: 'swap', position: 1 },
    });

    expect(tracks.map(({ songId }) => songId)).not.toContain(
      revision.tracks[1].songId,
    );
  });

  it('counts more songs at a wider tolerance', async () => {
    const { generation } = createClient();

    const [tight, loose] = await Promise.all(
      [1, 10].map(toleranceBpm =>
        generation.countFittingSongs({
          target: request,
          tuning: { toleranceBpm },
        }),
      ),
    );

    expect(loose.songCount).toBeGreaterThan(tight.songCount);
  });
});
