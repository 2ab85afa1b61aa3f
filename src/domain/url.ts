import { AppError } from './errors';

/** `host:8443/page` has a port, not a scheme. */
const SCHEME_PATTERN = /^(?!(?:localhost|[^:/]*\.[^:/]*):\d+(?:[/?#]|$))[a-z][a-z\d+.-]*:/i;

/** Zero-width and direction characters that messaging apps put around a copied link. */
const OUTER_SPACE_PATTERN = /^[\s\u200B-\u200F\u2060-\u2069]+|[\s\u200B-\u200F\u2060-\u2069]+$/g;

const URL_IN_TEXT_PATTERN = /https?:\/\/[^\s<>"“”«»、。，）」]+/i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

/** Returns the HTTPS URL that a user means by `text`, which may lack its scheme. */
export function parseHttpsUrl(text: string): string {
  const address = text.replace(OUTER_SPACE_PATTERN, '');
  const hasScheme = SCHEME_PATTERN.test(address);
  if (hasScheme && !/^https:/i.test(address)) {
    throw new AppError('insecureUrl', `address "${address}" does not use the https scheme`);
  }

  const url = parseUrl(hasScheme ? address : `https://${address}`);
  // Without a scheme, a single word or an e-mail address is not meant as a web address.
  const isWebAddress = hasScheme || (url?.hostname.includes('.') && url.username === '');
  if (!url || !isWebAddress || /^\.|\.\.|[\s%]/.test(url.hostname)) {
    throw new AppError('invalidUrl', `address "${address}" is not a valid URL`);
  }
  return url.href;
}

/** Returns the first link in shared text, such as a title followed by a link, or null. */
export function extractUrl(text: string): string | null {
  const [match] = URL_IN_TEXT_PATTERN.exec(text) ?? [];
  if (match === undefined) return null;
  if (match === text.trim()) return match;
  const url = match.replace(/[.,;:!?'’\]]+$/, '');
  const hasUnmatchedParenthesis = url.split(')').length > url.split('(').length;
  return hasUnmatchedParenthesis ? url.replace(/\)$/, '') : url;
}

/** Returns the host without "www.", or an empty string if `url` has none. */
export function getSiteName(url: string): string {
  return parseUrl(url)?.hostname.replace(/^www\./, '') ?? '';
}

/** Returns the site and path, as in "example.com/page". */
export function formatDisplayUrl(url: string): string {
  return getSiteName(url) + (parseUrl(url)?.pathname.replace(/\/$/, '') ?? url);
}

/** Returns `url` without a user name and password, for text that others may read. */
export function removeCredentials(url: string): string {
  return url.replace(/^(https:\/\/)[^/?#]*@/i, '$1');
}

/** Returns the decoded last segment of the path, or the site's name if the path is empty. */
export function getUrlFileName(url: string): string {
  const segment = formatDisplayUrl(url).replace(/.*\//, '');
  try {
    return decodeURIComponent(segment);
  } catch {
    // The escapes are not UTF-8.
    return segment;
  }
}
