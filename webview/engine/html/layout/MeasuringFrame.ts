import type { SizePx } from '@/domain/pageGeometry';

import { waitUntilSettled } from '../../../dom/timers';

/** Everything in the frame is local, so this only guards against an event that never fires. */
const LOAD_TIMEOUT_MS = 20_000;

/** A script-free frame of the size of the printed page, in which a snapshot is laid out. */
export class MeasuringFrame {
  private readonly frame = document.createElement('iframe');

  constructor(size: SizePx) {
    this.frame.setAttribute('sandbox', 'allow-same-origin');
    this.frame.setAttribute('scrolling', 'no');
    // Outside the viewport nothing is painted, so no image is decoded.
    this.frame.style.cssText = 'position:fixed;bottom:200%;left:0;border:0;visibility:hidden';
    document.body.append(this.frame);
    this.setSize(size);
  }

  get document(): Document {
    const { contentDocument } = this.frame;
    if (!contentDocument) throw new Error('the measuring frame has been removed');
    return contentDocument;
  }

  setSize({ widthPx, heightPx }: SizePx): void {
    this.frame.width = String(Math.floor(widthPx));
    this.frame.height = String(Math.floor(heightPx));
    // The frame's viewport changes when its owner is laid out.
    this.frame.getBoundingClientRect();
  }

  matchesQuery(query: string): boolean {
    return this.frame.contentWindow?.matchMedia(query).matches ?? false;
  }

  /** Uses `document.write`, because `srcdoc` would lose quirks mode. */
  async loadHtml(html: string): Promise<void> {
    const frameDocument = this.document;
    frameDocument.open();
    const loading = new Promise((resolve) => this.frame.addEventListener('load', resolve));
    frameDocument.write(html);
    frameDocument.close();
    if (frameDocument.readyState !== 'complete') await waitUntilSettled(loading, LOAD_TIMEOUT_MS);

    // Layout starts the loads of the fonts that it needs.
    frameDocument.documentElement.getBoundingClientRect();
    const fontLoads: Promise<FontFace>[] = [];
    frameDocument.fonts.forEach((face) => face.status === 'loading' && fontLoads.push(face.loaded));
    await waitUntilSettled(Promise.allSettled(fontLoads), LOAD_TIMEOUT_MS);
  }

  remove(): void {
    this.frame.remove();
  }
}
