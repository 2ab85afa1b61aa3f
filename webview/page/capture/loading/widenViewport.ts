import { waitForFrame } from './waitForIdle';

/** Mobile web views lay out a page without a viewport element at this width. */
const DEFAULT_VIEWPORT_CONTENT = 'width=980';

function formatFixedScale(scale: number): string {
  return ['initial', 'minimum', 'maximum'].map((name) => `${name}-scale=${scale}`).join();
}

/**
 * Lays the page out at `widthPx`, so that scripts and `srcset` choose sizes for paper instead of the
 * phone's screen. Returns the function that restores the viewport.
 */
export function widenViewport(widthPx: number): () => Promise<void> {
  const { scale, width } = visualViewport ?? { scale: 1, width: innerWidth };
  const pageMeta = [...document.querySelectorAll<HTMLMetaElement>('meta[name=viewport i]')].at(-1);
  const meta = pageMeta ?? Object.assign(document.createElement('meta'), { name: 'viewport' });
  const originalContent = pageMeta?.content ?? DEFAULT_VIEWPORT_CONTENT;

  meta.content = `width=${widthPx},${formatFixedScale((width * scale) / widthPx)}`;
  if (!pageMeta) document.head.append(meta);

  return async () => {
    // Without an initial scale of its own, the page would keep the capture's zoom.
    if (!originalContent.includes('initial-scale')) {
      meta.content = `${originalContent},${formatFixedScale(scale)}`;
      await waitForFrame();
    }
    // Chromium keeps the last viewport when its element is removed, so the default is set first.
    meta.content = originalContent;
    if (!pageMeta) meta.remove();
    await waitForFrame();
  };
}
