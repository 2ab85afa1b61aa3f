// Bundles webview/engine and webview/page into generated/, where the app imports them.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

import { buildSync } from 'esbuild';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated');
const PDFJS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/pdfjs-dist');

/** What pdf.js loads on demand. Without these files it omits CJK text and JPEG 2000 images. */
const PDFJS_DATA_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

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

/** Returns the elements that EmbeddedDataFactory reads. */
function createPdfJsDataBlocks(): string[] {
  return Object.entries(PDFJS_DATA_PATTERNS).flatMap(([directoryName, pattern]) => {
    const directory = path.join(PDFJS_DIRECTORY, directoryName);
    const fileNames = readdirSync(directory).filter((fileName) => pattern.test(fileName));
    return fileNames.map((fileName) => {
      const data = deflateRawSync(readFileSync(path.join(directory, fileName)));
      return `<script type="text/plain" id="pdfjs/${fileName}">${data.toString('base64')}</script>`;
    });
  });
}

function createEngineHtml(script: string): string {
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${ENGINE_POLICY}">`,
    ...createPdfJsDataBlocks(),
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
