import type { ServerApi, ServerReply } from '../server/serverApi';

type ServerResult<Name extends keyof ServerApi> = Awaited<ReturnType<ServerApi[Name]>>;

export async function callServerWithSignal<Name extends keyof ServerApi>(
  signal: AbortSignal | null,
  name: Name,
  ...parameters: Parameters<ServerApi[Name]>
): Promise<ServerResult<Name>> {
  const body = JSON.stringify(parameters);
  const response = await fetch(`/api/${name}`, { method: 'POST', body, signal });
  const reply = (await response.json()) as ServerReply<ServerResult<Name>>;
  if (!('error' in reply)) return reply.result;
  throw reply.error.name === 'RangeError'
    ? new RangeError(reply.error.message)
    : new Error(reply.error.message);
}

export function callServer<Name extends keyof ServerApi>(
  name: Name,
  ...parameters: Parameters<ServerApi[Name]>
): Promise<ServerResult<Name>> {
  return callServerWithSignal(null, name, ...parameters);
}

/** The URL under which the server exposes the simulated device's storage. */
export const STORAGE_URI = `${location.origin}/files/`;

/** Stores `file` at `relativePath` on the simulated device and returns its URI. */
export async function uploadFile(file: File, relativePath: string): Promise<string> {
  const uri = STORAGE_URI + relativePath;
  const response = await fetch(uri, { method: 'PUT', body: file });
  if (!response.ok) throw new Error(`upload to ${uri} failed: ${await response.text()}`);
  return uri;
}
