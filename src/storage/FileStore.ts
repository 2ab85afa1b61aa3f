import type { FileSystem } from '@/adapters/deviceApis';
import type { LibraryDocument } from '@/domain/library';

export type DocumentFile = Pick<LibraryDocument, 'id' | 'filePath'>;

const PDF_DIRECTORY_NAME = 'documents/';

/** Determines where stored files are. They are named by id, so a title never affects a path. */
export class FileStore {
  private readonly fileSystem: FileSystem;
  private readonly sourceDirectoryUri: string;
  private readonly thumbnailDirectoryUri: string;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
    this.sourceDirectoryUri = `${fileSystem.documentDirectoryUri}sources/`;
    this.thumbnailDirectoryUri = `${fileSystem.documentDirectoryUri}thumbnails/`;
  }

  async createDirectories(): Promise<void> {
    const { fileSystem } = this;
    await fileSystem.createDirectory(fileSystem.documentDirectoryUri + PDF_DIRECTORY_NAME);
    await fileSystem.createDirectory(this.sourceDirectoryUri);
    await fileSystem.createDirectory(this.thumbnailDirectoryUri);
  }

  getDocumentPath(documentId: string): string {
    return `${PDF_DIRECTORY_NAME}${documentId}.pdf`;
  }

  getDocumentUri({ filePath }: Pick<LibraryDocument, 'filePath'>): string {
    return this.fileSystem.documentDirectoryUri + filePath;
  }

  /** Returns null for an encrypted document. The file exists after `ensureThumbnail`. */
  getThumbnailUri({ id, encrypted }: Pick<LibraryDocument, 'id' | 'encrypted'>): string | null {
    return encrypted ? null : this.getThumbnailUriById(id);
  }

  /** Returns the URI of a job's imported file or editor text, which is kept until it is done. */
  getSourceUri(jobId: string): string {
    return this.sourceDirectoryUri + jobId;
  }

  listSourceJobIds(): Promise<string[]> {
    return this.fileSystem.listDirectory(this.sourceDirectoryUri);
  }

  async deleteDocumentFiles(file: DocumentFile): Promise<void> {
    await this.fileSystem.deleteFile(this.getDocumentUri(file));
    await this.fileSystem.deleteFile(this.getThumbnailUriById(file.id));
  }

  private getThumbnailUriById(documentId: string): string {
    return `${this.thumbnailDirectoryUri}${documentId}.jpg`;
  }
}
