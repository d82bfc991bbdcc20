import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { bundleModule, EXPORTS_VARIABLE } from './bundleModule';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The macOS binary is built for x64; on Apple silicon it needs Rosetta. */
const BINARY_BY_PLATFORM: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'linux-x64': 'linux64-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

/** React Native defines `global`, and the phone's newer Hermes has `Array.prototype.at`. */
const PRELUDE = `var global = globalThis;
  Object.defineProperty(Array.prototype, 'at', {
    value(index) { return this[index < 0 ? this.length + index : index]; },
  });`;

function resolveHermesBinary(): string {
  const platform = `${process.platform}-${process.arch}`;
  const binary = BINARY_BY_PLATFORM[platform];
  if (binary === undefined) {
    throw new Error(
      `hermes-engine-cli has no VM for ${platform}; supported platforms: ${Object.keys(BINARY_BY_PLATFORM).join(', ')}`,
    );
  }
  return createRequire(import.meta.url).resolve(`hermes-engine-cli/${binary}`);
}

/** Applies React Native's Babel preset, because this VM has neither classes nor block scope. */
async function transpileForHermes(script: string): Promise<string> {
  const result = await transformAsync(script, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [
      ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
    ],
  });
  if (!result?.code) {
    throw new Error('Babel returned no code for the Hermes bundle');
  }
  return result.code;
}

/**
 * Calls the export `functionName` of the module at the absolute `modulePath` in
 * a Hermes VM, and returns its awaited result. `args` and the result pass
 * through JSON. The module must import neither Node nor react-native.
 */
export async function runInHermes<Result>(
  modulePath: string,
  functionName: string,
  args: unknown[] = [],
): Promise<Result> {
  const binaryPath = resolveHermesBinary();
  const bundle = await transpileForHermes(await bundleModule(modulePath));
  const script = `${PRELUDE}
    ${bundle}
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(args))}))
      .then(args => ${EXPORTS_VARIABLE}.${functionName}(...args))
      .then(result => ({ result }), error => ({ error: String(error.stack || error) }))
      .then(output => print(JSON.stringify(output)));`;

  const directory = await mkdtemp(join(tmpdir(), 'instep-hermes-'));
  try {
    const scriptPath = join(directory, 'bundle.js');
    await writeFile(scriptPath, script);
    const { stdout } = await promisify(execFile)(
      binaryPath,
      ['-w', '-O', scriptPath],
      { maxBuffer: MAX_OUTPUT_BYTES },
    );
    const output: { result: Result; error?: string } = JSON.parse(stdout);
    if (output.error !== undefined) {
      throw new Error(`${functionName} failed in Hermes: ${output.error}`);
    }
    return output.result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
