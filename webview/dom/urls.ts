import { MAX_RESOURCE_URL_LENGTH } from '@/domain/capture';

/** A valid URL that loads nothing. */
export const EMPTY_URL = 'data:,';

export function isDataUrl(url: string): boolean {
  return /^data:/i.test(url);
}

export function isFetchableUrl(url: string): boolean {
  return url.length <= MAX_RESOURCE_URL_LENGTH && /^(https?|blob):/.test(url);
}

/** Makes `reference` absolute. A fragment and a data URL are returned unchanged. */
export function resolveUrl(reference: string, baseUrl: string): string {
  if (reference.startsWith('#') || isDataUrl(reference)) return reference;
  if (reference.trim() === '') return EMPTY_URL;
  try {
    return new URL(reference, baseUrl).href;
  } catch {
    return EMPTY_URL;
  }
}

export function removeFragment(url: string): string {
  return url.replace(/#.*/s, '');
}

/** Returns the fragment with its "#", or an empty string. */
export function getFragment(url: string): string {
  return url.slice(removeFragment(url).length);
}
