import { FakeError } from '../../../dev/export/FakeService';
import { arrangeExportJob } from '../../../test/server/arrangeExportJob';
import { setUpExportServer } from '../../../test/server/setUpExportServer';

const server = setUpExportServer();
const FORBIDDEN_ERROR = new FakeError(403);

describe.each(['spotify', 'youtubeMusic'] as const)(
  'an empty playlist on %s',
  service => {
    it('is deleted when its job fails', async () => {
      const { fake, runToEnd } = await arrangeExportJob(server, service);
      fake.rejectRequest('add', 1, FORBIDDEN_ERROR);

      await runToEnd();

      expect(fake.playlists).toEqual([]);
    });

    it('is deleted when its waiting job is cancelled', async () => {
      const { fake, runOnce, client, jobId } = await arrangeExportJob(
        server,
        service,
      );
      fake.rejectRequest('add', 1, new FakeError(503));
      await runOnce();

      await client.cancelJob(jobId);

      expect(fake.playlists).toEqual([]);
    });

    it('is deleted when its job is cancelled during the creation', async () => {
      const { fake, runOnce, client, jobId } = await arrangeExportJob(
        server,
        service,
      );
      fake.interceptRequest('create', 1, async handleRequest => {
        await client.cancelJob(jobId);
        return handleRequest();
      });

      await runOnce();

      expect(fake.playlists).toEqual([]);
    });

    it('is replaced when its job is resumed', async () => {
      const { fake, runToEnd, resumeJob, remoteIds } = await arrangeExportJob(
        server,
        service,
      );
      fake.rejectRequest('add', 1, FORBIDDEN_ERROR);
      await runToEnd();

      await resumeJob();

      expect(fake.playlists).toMatchObject([{ songIds: remoteIds }]);
    });

    it('is reported when the deletion fails', async () => {
      const { fake, runToEnd } = await arrangeExportJob(server, service);
      fake.rejectRequest('add', 1, FORBIDDEN_ERROR);
      fake.rejectRequest('delete', 1, FORBIDDEN_ERROR);

      expect((await runToEnd()).url).toContain(fake.playlists[0].id);
    });

    it('is kept once the user has added a song', async () => {
      const { fake, runToEnd } = await arrangeExportJob(server, service);
      fake.interceptRequest('add', 1, () => {
        fake.playlists[0].songIds.push('addedByUser');
        throw FORBIDDEN_ERROR;
      });

      await runToEnd();

      expect(fake.playlists).toHaveLength(1);
    });
  },
);
