import { PDFDataRangeTransport } from './pdfJs';
import { readFileRange } from '../../files';

/** Lets pdf.js read only the parts of a file that it needs. */
export class FileRangeTransport extends PDFDataRangeTransport {
  private readonly uri: string;
  private readonly onReadError: (error: unknown) => void;

  /** pdf.js has no way to receive a read error and would wait forever, hence `onReadError`. */
  constructor(uri: string, sizeBytes: number, onReadError: (error: unknown) => void) {
    super(sizeBytes, null);
    this.uri = uri;
    this.onReadError = onReadError;
  }

  override requestDataRange(begin: number, end: number): void {
    readFileRange(this.uri, begin, end - begin)
      .then((bytes) => this.onDataRange(begin, bytes))
      .catch(this.onReadError);
  }
}
