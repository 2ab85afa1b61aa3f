import { mkdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '@/adapters/deviceApis';

function createRootDirectory(directoryPath: string): string {
  mkdirSync(directoryPath, { recursive: true });
  return `${pathToFileURL(directoryPath).href}/`;
}

async function readBase64(uri: string, position: number, length: number): Promise<string> {
  const file = await fs.open(fileURLToPath(uri));
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    return buffer.toString('base64', 0, bytesRead);
  } finally {
    await file.close();
  }
}

async function listDirectory(directoryUri: string): Promise<string[]> {
  const entries = await fs.readdir(fileURLToPath(directoryUri), { withFileTypes: true });
  return entries.map((entry) => (entry.isDirectory() ? `${entry.name}/` : entry.name));
}

/** A file system of `file:` URIs whose document and cache directories are in `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    documentDirectoryUri: createRootDirectory(path.join(rootDirectory, 'documents')),
    cacheDirectoryUri: createRootDirectory(path.join(rootDirectory, 'cache')),
    getFileSize: (uri) =>
      Promise.resolve(statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null),
    async getFreeSpace() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    readBase64,
    writeText: (uri, text) => fs.writeFile(fileURLToPath(uri), text),
    appendText: (uri, text) => fs.appendFile(fileURLToPath(uri), text),
    appendBase64: (uri, base64) => fs.appendFile(fileURLToPath(uri), base64, 'base64'),
    copyFile: (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    moveFile: (sourceUri, destinationUri) =>
      fs.rename(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    async createDirectory(directoryUri) {
      await fs.mkdir(fileURLToPath(directoryUri), { recursive: true });
    },
    deleteDirectory: (directoryUri) =>
      fs.rm(fileURLToPath(directoryUri), { force: true, recursive: true, maxRetries: 2 }),
    listDirectory,
  };
}
