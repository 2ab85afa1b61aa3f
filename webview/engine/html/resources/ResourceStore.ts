import { toUint8Array } from 'js-base64';

import type { StoredResource } from '@/domain/capture';

import { isDataUrl, removeFragment } from '../../../dom/urls';
import { getFileSize, readFileRange } from '../../files';

export interface BinaryResource {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

export interface TextResource {
  text: string;
  /** The URL against which the text's own references resolve. */
  baseUrl: string;
}

function decodeText({ bytes, contentType }: BinaryResource): string {
  const utf8Text = new TextDecoder().decode(bytes);
  if (!utf8Text.includes('\uFFFD')) return utf8Text;
  const [, charset = 'windows-1252'] =
    /charset="?([\w-]+)/.exec(contentType) ?? /^@charset "([\w-]+)"/.exec(utf8Text) ?? [];
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch {
    // `charset` names no known encoding.
    return utf8Text;
  }
}

async function decodeDataUrl(url: string): Promise<BinaryResource | null> {
  try {
    const response = await fetch(url);
    const contentType = response.headers.get('Content-Type') ?? '';
    return { bytes: new Uint8Array(await response.arrayBuffer()), contentType };
  } catch {
    // The URL is malformed, so the page could not load it either.
    return null;
  }
}

/** Reads data URLs and the stored resources of one capture. */
export class ResourceStore {
  private readonly resourcesByUrl = new Map<string, StoredResource>();
  private readonly textsByUrl = new Map<string, TextResource>();
  private indexPosition = 0;

  /** Reads the entries that were appended since the last call. */
  async loadIndex(resourceIndexUri: string): Promise<void> {
    const length = (await getFileSize(resourceIndexUri)) - this.indexPosition;
    const bytes = await readFileRange(resourceIndexUri, this.indexPosition, length);
    this.indexPosition += length;
    const lines = new TextDecoder().decode(bytes).split('\n').filter(Boolean);
    for (const resource of lines.map((line) => JSON.parse(line) as StoredResource)) {
      this.resourcesByUrl.set(resource.url, resource);
    }
  }

  hasResource(url: string): boolean {
    return this.resourcesByUrl.has(removeFragment(url));
  }

  /** Returns null if the resource was not stored. */
  async readBytes(url: string): Promise<BinaryResource | null> {
    if (isDataUrl(url)) return decodeDataUrl(url);
    const resource = this.resourcesByUrl.get(removeFragment(url));
    if (!resource) return null;
    const { content, sizeBytes, contentType } = resource;
    if ('base64' in content) return { bytes: toUint8Array(content.base64), contentType };
    return { bytes: await readFileRange(content.fileUri, 0, sizeBytes), contentType };
  }

  async readText(url: string): Promise<TextResource | null> {
    const cachedResource = this.textsByUrl.get(url);
    if (cachedResource) return cachedResource;
    const binaryResource = await this.readBytes(url);
    if (!binaryResource) return null;
    const resource = {
      text: decodeText(binaryResource),
      baseUrl: this.resourcesByUrl.get(removeFragment(url))?.responseUrl ?? url,
    };
    this.textsByUrl.set(url, resource);
    return resource;
  }
}
