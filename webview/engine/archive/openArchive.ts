import {
  configure,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { FILE_CHUNK_BYTES } from '@/bridge/engine/engineApi';
import { normalizeArchivePath } from '@/domain/archivePaths';
import { AppError, toAppError } from '@/domain/errors';
import { IMPORT_LIMITS } from '@/domain/importedFile';

import { getFileSize } from '../files';
import { FileRangeReader } from './FileRangeReader';

export interface ArchiveMember {
  path: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Member names are only lookup keys: no member is written to disk under its own name. */
export interface Archive {
  members: ArchiveMember[];
  /** Prefers an exact match, and otherwise ignores letter case. */
  findMember: (path: string) => ArchiveMember | undefined;
}

configure({ useWebWorkers: false, chunkSize: FILE_CHUNK_BYTES });

function throwArchiveError(error: unknown): never {
  throw toAppError(error, 'damagedArchive');
}

async function readFileEntries(uri: string): Promise<FileEntry[]> {
  const zipReader = new ZipReader(new FileRangeReader(uri, await getFileSize(uri)), {
    checkCrc32: true,
    strictness: 'tolerant',
  });
  const fileEntries: FileEntry[] = [];
  let entryCount = 0;
  let unpackedBytes = 0;
  for await (const entry of zipReader.getEntriesGenerator()) {
    entryCount += 1;
    // zip.js stops reading a member that exceeds its declared size, so this sum is an upper bound.
    unpackedBytes += entry.uncompressedSize;
    if (entryCount > IMPORT_LIMITS.entryCount) {
      throw new AppError('tooManyArchiveEntries', `entryCount reached ${entryCount}`);
    }
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
      throw new AppError('archiveTooLarge', `unpackedBytes reached ${unpackedBytes}`);
    }
    if (entry.encrypted) {
      throw new AppError('encryptedArchive', `entry ${entry.filename} is encrypted`);
    }
    if (!entry.directory) fileEntries.push(entry);
  }
  return fileEntries;
}

/** Reads and validates the central directory. A member's data is read only on request. */
export async function openArchive(uri: string): Promise<Archive> {
  const entries = await readFileEntries(uri).catch(throwArchiveError);
  const members = entries.map((entry) => ({
    path: normalizeArchivePath(entry.filename),
    sizeBytes: entry.uncompressedSize,
    readBytes: () => entry.getData(new Uint8ArrayWriter()).catch(throwArchiveError),
  }));
  const membersByPath = new Map(members.map((member) => [member.path, member]));
  const membersByLowerCasePath = new Map(
    members.map((member) => [member.path.toLowerCase(), member]),
  );
  return {
    members,
    findMember(path) {
      const key = normalizeArchivePath(path);
      return membersByPath.get(key) ?? membersByLowerCasePath.get(key.toLowerCase());
    },
  };
}
