// Bundles webview/engine and webview/page into generated/, where the app imports them.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated');

/** The engine has no network. Its measuring frames inherit this policy. */
const ENGINE_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline' data: blob:",
  'img-src data: blob:',
  'font-src data: blob:',
  'connect-src data: blob:',
].join('; ');

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    loader: { '.woff2': 'dataurl', '.inline.css': 'text' },
    logOverride: { 'empty-import-meta': 'silent' },
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

function createEngineHtml(script: string): string {
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${ENGINE_POLICY}">`,
    // "<!--" followed by "<script" would keep the HTML parser from seeing the end tag.
    `<body><script>${script.replaceAll('<!--', '\\x3C!--')}</script>`,
  ].join('\n');
}

/** Replaces the file atomically and only on a change, because a running Metro watches it. */
function writeOutputFile(fileName: string, content: string): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(outputPath) && readFileSync(outputPath, 'utf8') === content) return;
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeOutputFile('engine.html', createEngineHtml(bundleScript('webview/engine/main.ts')));
writeOutputFile(
  'page-script.js',
  `export default ${JSON.stringify(`${bundleScript('webview/page/main.ts')}true;`)};\n`,
);
