export interface Encryption {
  /** Empty if the PDF opens without a password. */
  password: string;
  /** The actions that the PDF's author disallowed, such as printing or copying. */
  restrictions: string[];
}

export interface DecryptedPdf {
  bytes: Uint8Array;
  /** Null if the PDF was not encrypted. */
  encryption: Encryption | null;
}

export interface PdfCipher {
  encrypt: (bytes: Uint8Array, encryption: Encryption) => Promise<Uint8Array>;
  /** Rejects with incorrectPassword unless `password` opens the PDF. */
  decrypt: (bytes: Uint8Array, password: string) => Promise<DecryptedPdf>;
}
