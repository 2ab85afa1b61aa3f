import type { ArchivePage, SourceFile, SourceInspection } from '@/bridge/engine/importOperations';
import { listPagePaths } from '@/domain/archivePaths';
import { AppError } from '@/domain/errors';
import {
  detectImportFormat,
  getExtension,
  IMPORT_LIMITS,
  type ImportFormat,
} from '@/domain/importedFile';

import { openArchive } from '../archive/openArchive';
import { getFileSize, readFileRange } from '../files';
import { decodeText } from './decodeText';

/** Holds the headers of an MHTML file, or a licence comment before the first HTML element. */
const SIGNATURE_BYTES = 8192;

export async function readImportFormat({ uri, name }: SourceFile): Promise<ImportFormat> {
  const sizeBytes = await getFileSize(uri);
  const leadingText = decodeText(await readFileRange(uri, 0, Math.min(sizeBytes, SIGNATURE_BYTES)));
  if (sizeBytes <= SIGNATURE_BYTES && leadingText.trim() === '') {
    throw new AppError('emptyFile', `file ${name} has no content`);
  }
  const format = detectImportFormat(leadingText, name);
  if (format !== 'pdf' && sizeBytes > IMPORT_LIMITS.fileBytes) {
    throw new AppError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${IMPORT_LIMITS.fileBytes}`);
  }
  return format;
}

async function listArchivePages({ uri, name }: SourceFile): Promise<ArchivePage[]> {
  const { members, findMember } = await openArchive(uri);
  const pagePaths = listPagePaths(members.map((member) => member.path));
  if (pagePaths.length === 0) {
    // Office documents and app packages are ZIP files too, but not archives to their users.
    const isArchiveName = ['zip', ''].includes(getExtension(name));
    const code = isArchiveName ? 'noHtmlInArchive' : 'unsupportedFile';
    throw new AppError(code, `none of the ${members.length} members of ${name} is an HTML file`);
  }
  return pagePaths.map((path) => ({ path, sizeBytes: findMember(path)?.sizeBytes ?? 0 }));
}

export async function inspectSource(file: SourceFile): Promise<SourceInspection> {
  const format = await readImportFormat(file);
  return { format, pages: format === 'zip' ? await listArchivePages(file) : [] };
}
