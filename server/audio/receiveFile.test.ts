import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRandom } from '../../domain/math/createRandom';
import {
  AUDIO_TOO_LARGE_MESSAGE,
  AUDIO_TOO_LONG_MESSAGE,
  DAMAGED_AUDIO_MESSAGE,
  UNSUPPORTED_AUDIO_MESSAGE,
} from '../../model/bpm';
import { createSilentFlac } from '../../test/audio/encodeFlac';
import { createSilentAacM4a } from '../../test/audio/encodeM4a';
import { postAudio } from '../../test/audio/postAudio';
import { createMusicWav } from '../../test/audio/synthesizeMusic';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { MAX_TRANSFERS_PER_CLIENT } from './registerTransferLimit';

const MEGABYTE = 1024 * 1024;
/** Decoding the 20 minutes of FLAC in one piece takes over 800 MB. */
const MAX_MEMORY_GROWTH_BYTES = 300 * MEGABYTE;
const POLL_OPTIONS = { interval: 5, timeout: 20_000 };
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=x' };
const PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n';

const testServer = setUpTestServer();
const random = createRandom(1);
const longFlac = createSilentFlac(20 * 60);
let analyzeUrl: string;
let temporaryDirectory: string;
let initialMemoryBytes: number;

async function listTemporaryFiles() {
  const entries = await readdir(temporaryDirectory, { withFileTypes: true });
  return entries.filter(entry => entry.isFile());
}

function startUnfinishedUpload() {
  const upload = request(analyzeUrl, {
    method: 'POST',
    headers: MULTIPART_HEADERS,
  });
  upload.on('error', () => {}).write(PART_HEADER + 'x'.repeat(1000));
  return upload;
}

beforeAll(async () => {
  analyzeUrl = `${testServer.url}/bpm/analyse`;
  await postAudio(analyzeUrl, createMusicWav());
  initialMemoryBytes = process.memoryUsage.rss();
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'instep-uploads-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterAll(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

describe.each([
  {
    name: 'random bytes',
    createFile: () => Buffer.alloc(MEGABYTE).map(() => 256 * random()),
    status: 415,
    message: UNSUPPORTED_AUDIO_MESSAGE,
  },
  {
    name: 'a truncated M4A',
    createFile: () => createSilentAacM4a(60).subarray(0, 5000),
    status: 415,
    message: DAMAGED_AUDIO_MESSAGE,
  },
  {
    name: '20 minutes of silent FLAC',
    createFile: () => longFlac,
    status: 413,
    message: AUDIO_TOO_LONG_MESSAGE,
  },
  {
    name: 'a 51 MB file',
    // The client shares the measured process, and would copy one large buffer several times.
    createFile: () =>
      new Blob(Array(51).fill(new Blob([Buffer.alloc(MEGABYTE)]))),
    status: 413,
    message: AUDIO_TOO_LARGE_MESSAGE,
  },
])('$name', ({ createFile, status, message }) => {
  let response: Response;

  beforeAll(async () => {
    response = await postAudio(analyzeUrl, createFile());
  });

  it('gets a message that names the cause', async () => {
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ message });
  });

  it('leaves no temporary file', async () => {
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });

  it('stays under the memory cap', () => {
    const peakMemoryBytes = process.resourceUsage().maxRSS * 1024;

    expect(peakMemoryBytes - initialMemoryBytes).toBeLessThan(
      MAX_MEMORY_GROWTH_BYTES,
    );
  });
});

describe('receiveFile', () => {
  it('responds to /health while a worker decodes', async () => {
    const analysis = postAudio(analyzeUrl, longFlac);
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toHaveLength(1);

    const firstResponse = await Promise.race([
      analysis,
      fetch(`${testServer.url}/health`),
    ]);
    await analysis;

    expect(firstResponse.url).toMatch(/health$/);
  });

  it('rejects 51 MB that arrive without a Content-Length', async () => {
    const body = new Blob([
      PART_HEADER,
      Buffer.alloc(51 * MEGABYTE),
      '\r\n--x--\r\n',
    ]).stream();

    const response = await fetch(analyzeUrl, {
      method: 'POST',
      headers: MULTIPART_HEADERS,
      body,
      duplex: 'half',
    });

    expect(await response.json()).toMatchObject({
      message: AUDIO_TOO_LARGE_MESSAGE,
    });
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });

  it('deletes the temporary file when the client cancels the upload', async () => {
    const upload = startUnfinishedUpload();
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toHaveLength(1);

    upload.destroy();

    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });

  it('rejects a client that has too many unfinished uploads', async () => {
    const uploads = Array.from(
      { length: MAX_TRANSFERS_PER_CLIENT },
      startUnfinishedUpload,
    );
    await expect
      .poll(listTemporaryFiles, POLL_OPTIONS)
      .toHaveLength(uploads.length);

    const response = await postAudio(analyzeUrl, createMusicWav());
    uploads.forEach(upload => upload.destroy());

    expect(response.status).toBe(503);
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });

  it('responds with 503 and Retry-After, ahead of every job, when the queue is full', async () => {
    const cancellation = new AbortController();
    const requests = Array.from({ length: 40 }, () =>
      postAudio(analyzeUrl, longFlac, { signal: cancellation.signal }),
    );

    const firstResponse = await Promise.any(requests);
    cancellation.abort();

    expect(firstResponse.status).toBe(503);
    expect(firstResponse.headers.get('retry-after')).toBe('5');
  });
});
