import type { WebViewLoadError } from '@/adapters/views';

/**
 * The name of a web view's iframe is this prefix followed by the document-start script, because
 * `window.name` is the only value that a cross-origin document can read before its own scripts run.
 */
export const FRAME_NAME_PREFIX = 'pagefold-web-view:';

/** What a web view's iframe posts to the app. The app posts only scripts to it. */
export type FrameEvent =
  | { type: 'message'; data: string }
  | { type: 'navigationRequest' | 'redirect'; url: string }
  | { type: 'commit' | 'interactive' | 'load' | 'urlChange'; url: string; title: string }
  | { type: 'loadError'; error: WebViewLoadError }
  | { type: 'viewport'; widthPx: number | null }
  | { type: 'unsupportedContent' };
