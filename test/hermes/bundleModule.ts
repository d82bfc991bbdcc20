import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

/** The global variable that holds the exports of a bundled module. */
export const EXPORTS_VARIABLE = 'bundledExports';

/** Metro reads these replacements from a package's `react-native` field, which esbuild supports only for `browser`. */
const NATIVE_VARIANT_PLUGIN: Plugin = {
  name: 'native-variant',
  setup({ onResolve }) {
    onResolve({ filter: /^\..*\.js$/ }, ({ path, resolveDir }) => {
      const variantPath = join(resolveDir, path.replace(/js$/, 'native.js'));
      return existsSync(variantPath) ? { path: variantPath } : undefined;
    });
  },
};

/** Bundles `modulePath` into one script, resolving packages in Metro's order. */
export async function bundleModule(modulePath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: EXPORTS_VARIABLE,
    target: 'es2019',
    define: { 'process.env.NODE_ENV': '"production"' },
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    plugins: [NATIVE_VARIANT_PLUGIN],
  });
  return outputFiles[0].text;
}
