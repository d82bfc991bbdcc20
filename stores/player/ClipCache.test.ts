import { ApiError } from '../../model/errors';
import { createRecordingRequest } from '../../test/player/createRecordingRequest';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { ClipCache } from './ClipCache';

let audio;
let cache;

beforeEach(() => {
  const player = createTestPlayer();
  audio = player.audio;
  cache = new ClipCache(player, () => {});
});

function retainUrls(urls) {
  cache.retainRecordings(urls.map(createRecordingRequest));
}

it('drops a clip that is no longer retained', async () => {
  retainUrls(['/A']);
  await audio.advanceClock(0);

  retainUrls(['/B']);

  expect(cache.getRecording('/A')).toBeNull();
});

it('aborts a download that is no longer retained', () => {
  const loadClip = vi.spyOn(audio, 'loadClip');
  retainUrls(['/A']);

  retainUrls([]);

  expect(loadClip.mock.calls[0][1].aborted).toBe(true);
});

it('downloads one clip at a time', () => {
  retainUrls(['/A', '/B']);

  expect(audio.requestedUrls).toEqual(['/A']);
});

it.each([
  ['/A', 'offline'],
  ['https://previews.test/A', 'failed'],
])('reports unreachable %s as %s on an online device', async (url, status) => {
  vi.spyOn(audio, 'loadClip').mockRejectedValue(
    new ApiError('network_unavailable', 'Needs connection'),
  );

  retainUrls([url]);
  await audio.advanceClock(0);

  expect(cache.getStatus(url)).toBe(status);
});
