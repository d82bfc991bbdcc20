/**
 * A worklet can call only other worklets, which excludes fft.js and the functions of domain/analysis.
 * This Babel plugin replaces `inlineAnalysisModule()` with one self-contained expression that holds them.
 */
const path = require('node:path');
const { transformSync } = require('@babel/core');
const { buildSync } = require('esbuild');

const ENTRY_PATH = path.join(__dirname, '../domain/music/measureAudio.ts');

/** Returns a script that assigns the module's exports to `analysisModule`. */
function bundleAnalysis() {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'analysisModule',
    target: 'es2019',
  });
  return outputFiles[0].text;
}

/** The worklet plugin copies source before the presets run, so the block scopes are compiled here. */
function transpileForHermes(script) {
  return transformSync(script, {
    filename: 'analysisModule.js',
    babelrc: false,
    configFile: false,
    comments: false,
    presets: [
      ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
    ],
  }).code;
}

function inlineAnalysisPlugin({ template }) {
  const callVisitor = {
    CallExpression(call) {
      if (call.get('callee').isIdentifier({ name: 'inlineAnalysisModule' })) {
        const script = transpileForHermes(bundleAnalysis());
        call.replaceWith(
          template.expression.ast(
            `(function () { ${script}; return analysisModule; })()`,
          ),
        );
      }
    },
  };
  // `Program` is visited before the worklet plugin visits any function.
  return { visitor: { Program: program => program.traverse(callVisitor) } };
}

module.exports = { bundleAnalysis, inlineAnalysisPlugin };
