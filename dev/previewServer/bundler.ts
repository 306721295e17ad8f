import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { build, type OutputFile } from 'esbuild';
import { tailwindPlugin, workletsPlugin } from './plugins';

/** Output files by URL path. */
type Bundle = Map<string, OutputFile>;

const SOURCE_DIRECTORIES = ['src', 'dev'];
const CONFIG_FILES = ['global.css', 'tailwind.config.js', 'package-lock.json'];
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js'];

async function buildBundle(isProduction: boolean): Promise<Bundle> {
  const { outputFiles } = await build({
    entryPoints: {
      index: 'dev/index.html',
      main: 'dev/main.tsx',
      styles: 'dev/styles.css',
      'pdf.worker': 'pdfjs-dist/build/pdf.worker.min.mjs',
    },
    outdir: 'build/preview',
    publicPath: '/',
    write: false,
    bundle: true,
    format: 'esm',
    splitting: true,
    minify: isProduction,
    sourcemap: !isProduction,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: [
      ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
      '.json',
    ],
    mainFields: ['browser', 'module', 'main'],
    tsconfigRaw: {},
    jsx: 'automatic',
    jsxImportSource: path.resolve('dev/jsx'),
    loader: { '.js': 'jsx', '.html': 'copy', '.png': 'file', '.ttf': 'file' },
    define: {
      __DEV__: String(!isProduction),
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(isProduction ? 'production' : 'development'),
    },
    plugins: [tailwindPlugin, workletsPlugin],
  });
  return new Map(outputFiles.map(file => [`/${path.basename(file.path)}`, file]));
}

/** Includes directories, whose time changes when an entry is removed. */
function getLatestChangeTime(): number {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(entry =>
      path.join(directory, entry),
    ),
  );
  return Math.max(
    ...[...CONFIG_FILES, ...sourcePaths].map(
      sourcePath => statSync(sourcePath, { throwIfNoEntry: false })?.ctimeMs ?? 0,
    ),
  );
}

/** Returns a bundle getter that rebuilds when a source file has changed. */
export function createBundler(isProduction: boolean): () => Promise<Bundle> {
  let builtChangeTime = getLatestChangeTime();
  let bundle: Promise<Bundle> | undefined;

  return function getBundle() {
    const changeTime = getLatestChangeTime();
    if (!bundle || changeTime !== builtChangeTime) {
      builtChangeTime = changeTime;
      bundle = buildBundle(isProduction);
    }
    return bundle;
  };
}
