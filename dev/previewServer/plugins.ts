import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'esbuild';
import postcss, { type Root } from 'postcss';
import tailwindcss from 'tailwindcss';

/** Multiplies text sizes by --text-scale, which dev/jsx/jsx-runtime.js sets on each text element. */
function scaleTextSizes(root: Root): void {
  root.walkDecls(/^(font-size|line-height)$/, declaration => {
    if (declaration.value.endsWith('px')) {
      declaration.value = `calc(${declaration.value} * var(--text-scale, 1))`;
    }
  });
}

export const tailwindPlugin: Plugin = {
  name: 'tailwind',
  setup(build) {
    build.onLoad({ filter: /global\.css$/ }, async ({ path }) => {
      const processor = postcss([tailwindcss('dev/tailwind.config.js'), scaleTextSizes]);
      const result = await processor.process(await readFile(path), { from: path });
      return { contents: result.css, loader: 'css' };
    });
  },
};

/** Applies the Worklets Babel plugin, from which Reanimated's hooks get their dependencies. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /\.tsx?$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!source.includes("from 'react-native-reanimated'")) {
        return undefined;
      }
      const hasJsx = path.endsWith('.tsx');
      const result = await transformAsync(source, {
        filename: path,
        configFile: false,
        parserOpts: { plugins: hasJsx ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: 'inline',
      });
      return { contents: result?.code ?? source, loader: hasJsx ? 'tsx' : 'ts' };
    });
  },
};
