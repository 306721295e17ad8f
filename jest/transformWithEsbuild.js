const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for packages with no Flow, on which Babel dominates a run with a cold cache. */
module.exports = {
  process(sourceText, sourcePath) {
    const { code } = transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: LOADERS[path.extname(sourcePath)],
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      jsxImportSource: 'nativewind',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
