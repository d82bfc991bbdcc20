import { arrangeExportJob } from '../../../test/server/arrangeExportJob';
import { addAvailableTracks } from '../../../test/server/exportClient';
import { setUpExportServer } from '../../../test/server/setUpExportServer';
import { findProvider } from '../findProvider';

const server = setUpExportServer();

describe("YouTube's daily quota", () => {
  async function spendQuota(values = {}) {
    await (await arrangeExportJob(server, 'youtubeMusic')).runToEnd();
    await server
      .getContext()
      .database.updateTable('exportQuotas')
      .set({ unitCount: 999_900, ...values })
      .execute();
  }

  it('stops a job that cannot finish before it creates a playlist', async () => {
    await spendQuota();
    const { runToEnd } = await arrangeExportJob(server, 'youtubeMusic');

    expect(await runToEnd()).toMatchObject({
      failure: 'quota_exceeded',
      url: null,
    });
  });

  it('resets on the next day', async () => {
    await spendQuota({ day: '2020-01-01' });
    const { runToEnd } = await arrangeExportJob(server, 'youtubeMusic');

    expect(await runToEnd()).toMatchObject({ status: 'completed' });
  });
});

describe("one user's limit", () => {
  function setRequestLimits(limits) {
    const { dailyQuota } = findProvider(server.getContext(), 'youtubeMusic');
    const { requestLimits } = dailyQuota;
    dailyQuota.requestLimits = { ...requestLimits, ...limits };
    onTestFinished(() => {
      dailyQuota.requestLimits = requestLimits;
    });
  }

  async function exceedSearchLimit() {
    setRequestLimits({ search: 8 });
    const job = await arrangeExportJob(server, 'youtubeMusic', 8);
    await job.runToEnd();
    return job;
  }

  it('is half of the daily searches', async () => {
    const { fake } = await exceedSearchLimit();

    expect(fake.listRequests('search')).toHaveLength(4);
  });

  it('is half of the daily writes', async () => {
    setRequestLimits({ write: 8 });
    const { runToEnd } = await arrangeExportJob(server, 'youtubeMusic', 8);

    // The first write creates the playlist.
    expect(await runToEnd()).toMatchObject({
      failure: 'quota_exceeded',
      addedCount: 3,
    });
  });

  it("applies to the user's next job", async () => {
    const { client } = await exceedSearchLimit();

    const job = await client.exportTracks(
      'youtubeMusic',
      addAvailableTracks(server.catalog, 1),
    );

    expect(job.failure).toBe('quota_exceeded');
  });

  it('does not apply to another user', async () => {
    await exceedSearchLimit();
    const { runToEnd } = await arrangeExportJob(server, 'youtubeMusic');

    expect(await runToEnd()).toMatchObject({ status: 'completed' });
  });

  it('lets the job finish after the counter expires', async () => {
    const { resumeJob } = await exceedSearchLimit();

    await server.getContext().database.deleteFrom('rateLimits').execute();

    expect(await resumeJob()).toMatchObject({ addedCount: 8 });
  });
});
