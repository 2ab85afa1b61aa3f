// A replacement for expo-file-system whose methods pass their object's URI to `nativeFileCalls`.
export const nativeFileCalls = {
  getSize: jest.fn<number | null, [string]>(() => null),
  readText: jest.fn<Promise<string>, [string]>(),
  write: jest.fn<void, [string, unknown, object?]>(),
  copy: jest.fn<Promise<void>, [string, string, object]>(),
  move: jest.fn<Promise<void>, [string, string, object]>(),
  createDirectory: jest.fn<void, [string, object]>(),
  listDirectory: jest.fn<Entry[], [string]>(() => []),
};

class Entry {
  constructor(readonly uri: string) {}

  get name() {
    return this.uri.split('/').findLast(Boolean);
  }
}

export class File extends Entry {
  get exists() {
    return nativeFileCalls.getSize(this.uri) !== null;
  }

  get size() {
    return nativeFileCalls.getSize(this.uri) ?? 0;
  }

  text = () => nativeFileCalls.readText(this.uri);
  write = (content: unknown, options?: object) => nativeFileCalls.write(this.uri, content, options);
  copy = (target: File, options: object) => nativeFileCalls.copy(this.uri, target.uri, options);
  move = (target: File, options: object) => nativeFileCalls.move(this.uri, target.uri, options);
}

export class Directory extends Entry {
  create = (options: object): void => nativeFileCalls.createDirectory(this.uri, options);
  list = (): Entry[] => nativeFileCalls.listDirectory(this.uri);
}

export const Paths = {
  document: new Directory('file:///documents/'),
  cache: new Directory('file:///cache/'),
  availableDiskSpace: 1e9,
};
