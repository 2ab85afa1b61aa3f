import { inflateSync } from 'fflate';
import { toUint8Array } from 'js-base64';

/**
 * Supplies pdf.js with its CMaps, standard fonts and image decoders. The build embeds each file in
 * the engine's HTML as a data block, which costs nothing to compile and is decoded on demand.
 */
export class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = document.getElementById(`pdfjs/${filename}`)?.textContent;
    if (!base64) return Promise.reject(new Error(`no data block for filename ${filename}`));
    return Promise.resolve(inflateSync(toUint8Array(base64)));
  }
}
