import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import {
  FONT_SOURCES,
  getWebFontPath,
  writeWebFonts,
} from './scripts/writeWebFonts.ts';

// Libraries ship their browser code in .web.js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-toast-message publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated derives hook dependencies from the closures that this Babel plugin captures. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [
          /^(?!.*node_modules).*\.tsx?$/,
          /node_modules\/react-native-gesture-handler\/.*\.js$/,
        ],
        code: /worklet|reanimated|gesture-handler/i,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result!.code!, map: result!.map };
      },
    },
  };
}

/** Without a preload, a browser requests a font only after the script has rendered text. */
function createFontPreloadPlugin(): Plugin {
  return {
    name: 'fontPreload',
    apply: 'build',
    transformIndexHtml: {
      order: 'pre',
      handler: (_html, { filename }) =>
        FONT_SOURCES.map(({ fontPath }) => ({
          tag: 'link',
          injectTo: 'head',
          attrs: {
            rel: 'preload',
            as: 'font',
            crossorigin: true,
            href: normalizePath(
              path.relative(path.dirname(filename), getWebFontPath(fontPath)),
            ),
          },
        })),
    },
  };
}

/** Lists the files that web/music/keepClientOffline.ts stores. */
function createAssetListPlugin(): Plugin {
  return {
    name: 'assetList',
    generateBundle: {
      order: 'post',
      handler(_options, bundle) {
        const paths = Object.keys(bundle)
          .filter(name => name.startsWith('assets/') && !name.endsWith('.map'))
          .map(name => `/${name}`);
        this.emitFile({
          type: 'asset',
          fileName: 'assetList.json',
          source: JSON.stringify(paths),
        });
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'web',
  publicDir: `${import.meta.dirname}/web/public`,
  cacheDir: `${import.meta.dirname}/build/vite`,
  plugins: [
    { name: 'fonts', buildStart: writeWebFonts },
    createAssetListPlugin(),
    createFontPreloadPlugin(),
    createWorkletsPlugin(),
    react(),
  ],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  // The slider is CommonJS with `exports.default`, which Metro imports as the default export.
  legacy: { inconsistentCjsInterop: true },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    // The content security policy refuses a font in a data: URL.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: ['index', 'share'].map(
        name => `${import.meta.dirname}/web/${name}.html`,
      ),
      moduleTypes,
      // music-metadata imports each parser on demand, and a failed download would read as absent tags.
      output: {
        codeSplitting: {
          groups: [
            {
              name: 'musicMetadata',
              test: /node_modules[\\/]music-metadata/,
              includeDependenciesRecursively: false,
            },
          ],
        },
      },
    },
  },
}));
