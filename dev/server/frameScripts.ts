import { buildSync } from 'esbuild';

import { PROJECT_DIRECTORY } from '../expoCli';

type FrameScriptName = 'webViewBridge' | 'pdfViewer' | 'simulator';

const scriptSources = new Map<FrameScriptName, string>();

function bundleFrameScript(name: FrameScriptName): string {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [`dev/frames/${name}.ts`],
    bundle: true,
    format: name === 'webViewBridge' ? 'iife' : 'esm',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Responds with a script of dev/frames, which is bundled once per process. */
export function serveFrameScript(name: FrameScriptName): Response {
  const source = scriptSources.get(name) ?? bundleFrameScript(name);
  scriptSources.set(name, source);
  return new Response(source, { headers: { 'content-type': 'text/javascript; charset=utf-8' } });
}
