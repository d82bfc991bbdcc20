import { ApiError } from '../../model/errors';
import { FakeAudioPlayer } from '../../test/fakes/FakeAudioPlayer';
import { FakeNetworkMonitor } from '../../test/fakes/FakeNetworkMonitor';
import { ClipCache } from './ClipCache';

let audio;
let cache;

beforeEach(() => {
  const networkMonitor = new FakeNetworkMonitor();
  audio = new FakeAudioPlayer(networkMonitor);
  cache = new ClipCache(audio, networkMonitor, () => {});
});

it('drops a clip that is no longer retained', async () => {
  cache.retainUrls(['/A']);
  await audio.advanceClock(0);

  cache.retainUrls(['/B']);

  expect(cache.getClip('/A')).toBeNull();
});

it('aborts a download that is no longer retained', () => {
  const loadClip = vi.spyOn(audio, 'loadClip');
  cache.retainUrls(['/A']);

  cache.retainUrls([]);

  expect(loadClip.mock.calls[0][1].aborted).toBe(true);
});

it('downloads one clip at a time', () => {
  cache.retainUrls(['/A', '/B']);

  expect(audio.requestedUrls).toEqual(['/A']);
});

it.each([
  ['/A', 'offline'],
  ['https://previews.test/A', 'failed'],
])('reports unreachable %s as %s on an online device', async (url, status) => {
  vi.spyOn(audio, 'loadClip').mockRejectedValue(
    new ApiError('network_unavailable', 'Needs connection'),
  );

  cache.retainUrls([url]);
  await audio.advanceClock(0);

  expect(cache.getStatus(url)).toBe(status);
});
