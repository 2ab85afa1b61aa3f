import { strToU8, zipSync } from 'fflate';

/** Members are stored uncompressed unless `level` is given, so that a test can alter their bytes. */
export function createZip(members: Record<string, string | Uint8Array>, level: 0 | 6 = 0): Buffer {
  const entries = Object.entries(members).map(
    ([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}
