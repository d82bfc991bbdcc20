import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { assertReleaseOutput } from './assertReleaseOutput';

const OUTPUT_DIRECTORY = 'build/phone';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${outputPath}.js`,
      `--sourcemap-output=${outputPath}.js.map`,
      `--assets-dest=${outputPath}`,
    ],
    { stdio: 'inherit', shell: process.platform === 'win32' },
  );
  execFileSync(
    hermesc,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${outputPath}.hbc`,
      `${outputPath}.js`,
    ],
    { stdio: 'inherit' },
  );
  console.log(
    `${outputPath}.hbc: ${(statSync(`${outputPath}.hbc`).size / 1e6).toFixed(2)} MB`,
  );
}
await assertReleaseOutput(OUTPUT_DIRECTORY);
