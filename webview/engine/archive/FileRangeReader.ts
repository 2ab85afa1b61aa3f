import { Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

import { readFileRange } from '../files';

/** One read then covers a small member's header and data, and often its neighbours. */
const MIN_BLOCK_BYTES = 32 * 1024;

/** Lets zip.js read a file by range, with few round trips over the bridge. */
export class FileRangeReader extends Reader<string> {
  private readonly uri: string;
  private lastBlock = { position: 0, bytes: new Uint8Array() };

  constructor(uri: string, sizeBytes: number) {
    super();
    this.uri = uri;
    this.size = sizeBytes;
  }

  override async readUint8Array(
    position: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const offset = position - this.lastBlock.position;
    if (offset >= 0 && offset + length <= this.lastBlock.bytes.length) {
      return this.lastBlock.bytes.slice(offset, offset + length);
    }
    const remainingBytes = Math.max(0, this.size - position);
    const blockLength = Math.min(Math.max(length, MIN_BLOCK_BYTES), remainingBytes);
    const bytes = await readFileRange(this.uri, position, blockLength);
    if (blockLength <= length) return bytes;
    this.lastBlock = { position, bytes };
    return bytes.slice(0, length);
  }
}
