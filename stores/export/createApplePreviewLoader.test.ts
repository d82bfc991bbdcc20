import { QueryClient } from '@tanstack/react-query';
import { createIndexedUuid } from '../../test/factories/song';
import { FakeExportService } from '../../test/fakes/FakeExportService';
import { FakeNetworkMonitor } from '../../test/fakes/FakeNetworkMonitor';
import { createApplePreviewLoader } from './createApplePreviewLoader';

async function listBatchSizes(
  exportService: FakeExportService,
  songCount: number,
) {
  const getApplePreviews = vi.spyOn(exportService, 'getApplePreviews');
  const loadPreview = createApplePreviewLoader(
    exportService,
    new QueryClient(),
  );
  await Promise.all(
    Array.from({ length: songCount }, (_, index) =>
      loadPreview(createIndexedUuid(index)),
    ),
  );
  return getApplePreviews.mock.calls.map(([songIds]) => songIds.length);
}

describe('createApplePreviewLoader', () => {
  it('requests at most 25 songs at a time', async () => {
    expect(
      await listBatchSizes(new FakeExportService(new FakeNetworkMonitor()), 30),
    ).toEqual([25, 5]);
  });

  it('requests nothing where Apple Music is not configured', async () => {
    const exportService = new FakeExportService(new FakeNetworkMonitor());
    exportService.connections = [];

    expect(await listBatchSizes(exportService, 3)).toEqual([]);
  });
});
