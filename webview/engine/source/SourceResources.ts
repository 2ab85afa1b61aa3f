import { getMimeType } from '@zip.js/zip.js/mime-types';

import { listAncestorDirectories } from '@/domain/archivePaths';
import { AppError } from '@/domain/errors';
import { decodeUrlPath, IMPORT_LIMITS } from '@/domain/importedFile';

import { decodeText } from './decodeText';
import { createSourceUrl, isRemoteUrl, isSelfContained, resolveReference } from './references';
import type { Archive, ArchiveMember } from '../archive/openArchive';
import type { TextResource } from '../html/resources/ResourceStore';

/**
 * Resolves a source's references against its archive, if it has one, and never anywhere else. The
 * data URL of a member holds a placeholder, so that binary data stays out of the DOM.
 */
export class SourceResources {
  readonly blockedUrls = new Set<string>();
  private readonly archive: Archive | undefined;
  private readonly rootDirectories: string[];
  private readonly embeddedMembers: ArchiveMember[] = [];
  private readonly placeholderPrefix = `member${crypto.getRandomValues(new Uint32Array(2)).join('')}_`;
  private embeddedBytes = 0;

  constructor(archive: Archive | undefined, entryPath: string) {
    this.archive = archive;
    // Any directory above the entry page may be the root that a root-relative reference means.
    this.rootDirectories = listAncestorDirectories(entryPath);
  }

  isAvailable(reference: string, baseUrl: string): boolean {
    if (isSelfContained(reference)) return true;
    const url = resolveReference(reference, baseUrl);
    return url !== null && !isRemoteUrl(url) && this.findMember(url) !== undefined;
  }

  /** Returns a URL that needs no file or network access, or null if the resource is unavailable. */
  embedReference(reference: string, baseUrl: string): string | null {
    if (isSelfContained(reference)) return reference;
    const url = this.resolveLocalUrl(reference, baseUrl);
    const member = url && this.findMember(url);
    if (!member) return null;
    this.reserveBytes(member.sizeBytes);
    const placeholder = `${this.placeholderPrefix}${this.embeddedMembers.push(member) - 1}_`;
    return `data:${getMimeType(member.path)};base64,${placeholder}${url.hash}`;
  }

  /** Returns null if the resource is unavailable. */
  async readText(reference: string, baseUrl: string): Promise<TextResource | null> {
    const url = this.resolveLocalUrl(reference, baseUrl);
    if (url?.protocol === 'data:') {
      // Only a malformed data URL rejects, and a browser would skip that resource too.
      const response = await fetch(url).catch(() => null);
      return response && { text: await response.text(), baseUrl };
    }
    const member = url && !isSelfContained(reference) && this.findMember(url);
    if (!member) return null;
    this.reserveBytes(member.sizeBytes);
    return { text: decodeText(await member.readBytes()), baseUrl: createSourceUrl(member.path) };
  }

  /** Returns null for an invalid or remote reference, and adds a remote one to `blockedUrls`. */
  resolveLocalUrl(reference: string, baseUrl: string): URL | null {
    const url = resolveReference(reference, baseUrl);
    if (!url || !isRemoteUrl(url)) return url;
    this.blockedUrls.add(url.host + url.pathname + url.search);
    return null;
  }

  /** Splits `html` into its literal text and the members whose base64 belongs in between. */
  splitAtPlaceholders(html: string): (string | ArchiveMember)[] {
    return html
      .split(new RegExp(`${this.placeholderPrefix}(\\d+)_`))
      .map((part, index) => (index % 2 === 0 ? part : (this.embeddedMembers[Number(part)] ?? '')));
  }

  private findMember({ pathname, search }: URL): ArchiveMember | undefined {
    // wget keeps the query string in the file name.
    const paths = [pathname + search, pathname].map(decodeUrlPath);
    return this.rootDirectories
      .flatMap((directory) => paths.map((path) => this.archive?.findMember(directory + path)))
      .find((member) => member !== undefined);
  }

  private reserveBytes(sizeBytes: number): void {
    this.embeddedBytes += sizeBytes;
    if (this.embeddedBytes > IMPORT_LIMITS.embeddedBytes) {
      throw new AppError('embeddedFilesTooLarge', `embeddedBytes reached ${this.embeddedBytes}`);
    }
  }
}
