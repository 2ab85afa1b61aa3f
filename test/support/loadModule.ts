import type { JSHandle, Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const bundlesByPath = new Map<string, string>();

function bundleModule(modulePath: string) {
  const { outputFiles } = buildSync({
    entryPoints: [modulePath],
    bundle: true,
    format: 'iife',
    globalName: 'moduleExports',
    loader: { '.woff2': 'dataurl', '.inline.css': 'text' },
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/**
 * Runs one web view module in `page` and returns a handle to its exports:
 * `(await loadModule<typeof Module>(page, require.resolve('./module'))).evaluate(...)`.
 */
export function loadModule<Module>(page: Page, modulePath: string) {
  const bundle = bundlesByPath.get(modulePath) ?? bundleModule(modulePath);
  bundlesByPath.set(modulePath, bundle);
  return page.evaluateHandle(`(() => { ${bundle}; return moduleExports; })()`) as Promise<
    JSHandle<Module>
  >;
}
