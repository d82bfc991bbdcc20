import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';
import fastifyStatic from '@fastify/static';
import type { Browser } from '@playwright/test';
import createFastify from 'fastify';
import { build } from 'vite';
import type { RenderRequest } from './RenderRequest';

export interface Rendering {
  music: Float32Array;
  tones: Float32Array;
  /** Each is up to 0.5 s late. */
  joinTimesS: number[];
}

export interface Renderer {
  /** Returns the URL at which the page finds the file. */
  addFile(fileName: string, bytes: Uint8Array): Promise<string>;
  renderPlaylist(request: RenderRequest): Promise<Rendering>;
  close(): Promise<void>;
}

/** Builds and serves the page that renders playback in `browser`. */
export async function startRenderer(browser: Browser): Promise<Renderer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'instep-playback-'));
  await build({
    configFile: false,
    logLevel: 'error',
    root: path.join(import.meta.dirname, 'page'),
    build: { outDir: directory },
  });

  let samples = new Float32Array();
  const server = createFastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: directory });
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));
  server.post('/rendering', async request => {
    samples = new Float32Array(await arrayBuffer(request.raw));
  });
  const pageUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    async addFile(fileName, bytes) {
      await writeFile(path.join(directory, fileName), bytes);
      return `/${fileName}`;
    },

    async renderPlaylist(request) {
      const page = await browser.newPage();
      await page.goto(pageUrl);
      const joinTimesS = await page.evaluate(
        argument => window.renderOffline(argument),
        request,
      );
      await page.close();
      return {
        joinTimesS,
        music: samples.subarray(0, samples.length / 2),
        tones: samples.subarray(samples.length / 2),
      };
    },

    async close() {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
