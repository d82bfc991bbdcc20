import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'vite';
import { assertReleaseOutput } from './assertReleaseOutput';

const ASSET_DIRECTORY = 'build/web/assets';

await build({ configFile: 'vite.config.mts', build: { sourcemap: 'hidden' } });
await assertReleaseOutput(ASSET_DIRECTORY);

for (const fileName of await readdir(ASSET_DIRECTORY)) {
  const filePath = path.join(ASSET_DIRECTORY, fileName);
  if (fileName.endsWith('.map')) {
    await rm(filePath);
  } else if (/\.(css|m?js)$/.test(fileName)) {
    // The server sends these in place of the original to a browser that accepts them.
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, brotliCompressSync(content));
    await writeFile(`${filePath}.gz`, gzipSync(content));
  }
}
