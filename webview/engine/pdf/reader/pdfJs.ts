// This loads js-base64, which selects its implementation once. In a web view without
// Uint8Array.fromBase64, it must do so before pdf.js installs a polyfill that is slower than atob.
import '../../files';
// Importing the worker module makes pdf.js run it on this thread, without a worker URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export {
  getDocument,
  ImageKind,
  OPS,
  PDFDataRangeTransport,
  Util,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
