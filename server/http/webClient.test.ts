import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const INDEX_HTML = '<title>Instep</title>';
const PAGE_HEADERS = { accept: 'text/html,*/*' };

const webDirectory = await mkdtemp(path.join(tmpdir(), 'instep-web-'));
await mkdir(path.join(webDirectory, 'assets'));
await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webDirectory, 'assets/app-1a2b.js'), 'original');
await writeFile(path.join(webDirectory, 'assets/app-1a2b.js.br'), 'brotli');
afterAll(() => rm(webDirectory, { recursive: true }));

const testServer = setUpTestServer(() => ({ config: { webDirectory } }));

function getResource(url: string, headers = {}) {
  return testServer.server.inject({ url, headers });
}

describe('the web client', () => {
  it.each(['/', '/shelf'])('responds to a page request for %s', async url => {
    const response = await getResource(url, PAGE_HEADERS);

    expect(response).toMatchObject({ statusCode: 200, body: INDEX_HTML });
  });

  it('is revalidated on every visit', async () => {
    const { headers } = await getResource('/shelf', PAGE_HEADERS);

    expect(headers['cache-control']).toBe('public, max-age=0');
  });

  it('does not respond to an API request for an unknown route', async () => {
    const response = await getResource('/shelf', {
      accept: 'application/json',
    });

    expect(response.json().code).toBe('not_found');
  });
});

describe('an asset', () => {
  it('is cached for a year', async () => {
    const { headers } = await getResource('/assets/app-1a2b.js');

    expect(headers['cache-control']).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  it('is sent precompressed to a browser that accepts Brotli', async () => {
    const response = await getResource('/assets/app-1a2b.js', {
      'accept-encoding': 'gzip, br',
    });

    expect(response).toMatchObject({
      headers: { 'content-encoding': 'br' },
      body: 'brotli',
    });
  });

  it('from another release gets a 404 that is not cached', async () => {
    const response = await getResource('/assets/app-0000.js');

    expect(response).toMatchObject({
      statusCode: 404,
      headers: { 'cache-control': 'no-store' },
    });
  });
});
