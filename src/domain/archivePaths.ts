import { isHtmlFileName } from './importedFile';

/** macOS adds a resource fork named `._<name>` for each file, usually under `__MACOSX`. */
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

/** Returns a member's name as a relative NFC path with forward slashes. */
export function normalizeArchivePath(name: string): string {
  const segments = name.normalize('NFC').split(/[/\\]/);
  return segments.filter((segment) => !['', '.', '..'].includes(segment)).join('/');
}

export function isIndexPath(path: string): boolean {
  return /(^|\/)index\.html?$/i.test(path);
}

function getDepth(path: string): number {
  return path.split('/').length;
}

/** Returns the directories that contain `path`, outermost first, starting with the root (''). */
export function listAncestorDirectories(path: string): string[] {
  return ['', ...Array.from(path.matchAll(/\//g), ({ index }) => path.slice(0, index + 1))];
}

/** Returns the HTML files that a user can open, shallowest first and then by name. */
export function listPagePaths(paths: string[]): string[] {
  const htmlPaths = [...new Set(paths)].filter(
    (path) => isHtmlFileName(path) && !METADATA_PATH_PATTERN.test(path),
  );
  // A browser saves the frames of "Page.html" in "Page_files/".
  const resourceDirectories = new Set(htmlPaths.map((path) => path.replace(/\.\w+$/, '_files/')));
  const collator = new Intl.Collator('en', { numeric: true });
  return htmlPaths
    .filter((path) => !listAncestorDirectories(path).some((name) => resourceDirectories.has(name)))
    .sort((first, second) => getDepth(first) - getDepth(second) || collator.compare(first, second));
}

/** Returns the only page or the single shallowest index, or null if the user must choose. */
export function findDefaultPagePath(pagePaths: string[]): string | null {
  const [firstPath, secondPath] =
    pagePaths.length === 1 ? pagePaths : pagePaths.filter(isIndexPath);
  if (firstPath === undefined) return null;
  const depth = getDepth(firstPath);
  const isAmbiguous = secondPath !== undefined && getDepth(secondPath) === depth;
  // An index several levels below another page belongs to a bundled library or an example.
  const isDeeplyNested = pagePaths.some((path) => getDepth(path) < depth - 1);
  return isAmbiguous || isDeeplyNested ? null : firstPath;
}
