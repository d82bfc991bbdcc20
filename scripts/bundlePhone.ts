/** Runs the steps of a native release build that need no SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { assertReleaseOutput } from './assertReleaseOutput';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The output of `react-native config`, which CocoaPods and Gradle read. */
interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Returns the command's standard output. */
function runReactNative(args: string[]): string {
  return execFileSync('react-native', args, {
    encoding: 'utf8',
    shell: process.platform === 'win32',
  });
}

function runAutolinking(platform: Platform): void {
  const { project, dependencies }: AutolinkingConfig = JSON.parse(
    runReactNative(['config', `--platform=${platform}`]),
  );
  if (!project[platform]) {
    throw new Error(`Autolinking found no project for platform ${platform}`);
  }
  const libraries = Object.values(dependencies).filter(
    ({ platforms }) => platforms[platform],
  );
  console.log(`${platform}: ${libraries.length} autolinked libraries`);
}

function runCodegen(platform: Platform): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  console.log(`${platform}: generated ${outputPath}`);
}

function buildBundle(platform: Platform): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${outputPath}.js`,
    `--sourcemap-output=${outputPath}.js.map`,
    `--assets-dest=${outputPath}`,
  ]);

  const bytecodePath = `${outputPath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, `${outputPath}.js`],
    { stdio: 'inherit' },
  );
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: compiled ${bytecodePath}, ${sizeMb.toFixed(2)} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  runAutolinking(platform);
  runCodegen(platform);
  buildBundle(platform);
}
await assertReleaseOutput(OUTPUT_DIRECTORY);
