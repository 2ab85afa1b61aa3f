/** Mobile web views lay out a page without a viewport element at this width. */
const DEFAULT_VIEWPORT_CONTENT = 'width=980';

/**
 * Lays the page out at `widthPx`, so that scripts and `srcset` choose sizes for paper instead of the
 * phone's screen. Returns the function that restores the viewport.
 */
export function widenViewport(widthPx: number): () => void {
  const screenWidthPx = visualViewport ? visualViewport.width * visualViewport.scale : innerWidth;
  const scale = screenWidthPx / widthPx;
  const pageMeta = [...document.querySelectorAll<HTMLMetaElement>('meta[name=viewport i]')].at(-1);
  const meta = pageMeta ?? Object.assign(document.createElement('meta'), { name: 'viewport' });
  const originalContent = pageMeta?.content ?? DEFAULT_VIEWPORT_CONTENT;

  const scales = ['initial', 'minimum', 'maximum'].map((name) => `${name}-scale=${scale}`);
  meta.content = [`width=${widthPx}`, ...scales].join();
  if (!pageMeta) document.head.append(meta);

  return () => {
    // Chromium keeps the last viewport when its element is removed, so the default is set first.
    meta.content = originalContent;
    if (!pageMeta) meta.remove();
  };
}
