import type { OutlineColors } from '@/bridge/page/selectionOperations';

import { adoptStyleSheet } from './adoptStyleSheet';
import { describeElement } from './describeElement';
import outlineCss from './outline.inline.css';

const BORDER_WIDTH_PX = 2;

/** Keeps the border clear of text that starts at the element's edge. */
const OUTSET_PX = 4;

function positionOutline(outline: HTMLElement, nameTag: HTMLElement, target: Element): void {
  const box = target.getBoundingClientRect();
  const { scale = 1, pageTop = window.scrollY } = window.visualViewport ?? {};
  const pageWidth = Math.max(document.documentElement.clientWidth, document.body.scrollWidth);
  const top = box.top + window.scrollY - OUTSET_PX;
  const height = box.height + 2 * OUTSET_PX;
  const left = Math.max(box.left + window.scrollX - OUTSET_PX, 0);
  // An outline around a wide table in a scroll container must not widen the page.
  const width = Math.min(box.right + window.scrollX + OUTSET_PX, pageWidth) - left;

  outline.style.setProperty('--unit', `${1 / scale}px`);
  Object.assign(outline.style, {
    top: `${top}px`,
    left: `${left}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
  const topAboveOutline = BORDER_WIDTH_PX / scale - nameTag.offsetHeight;
  nameTag.style.top = `${Math.min(Math.max(topAboveOutline, pageTop - top), height)}px`;
  nameTag.style.left = `${Math.min(0, pageWidth - left - nameTag.offsetWidth)}px`;
}

/** Draws a named outline that follows `target`. Returns the function that removes it. */
export function showOutline(target: Element, colors: OutlineColors): () => void {
  const nameTag = document.createElement('div');
  nameTag.className = 'name-tag';
  nameTag.textContent = describeElement(target);

  const outline = document.createElement('div');
  outline.className = 'outline';
  outline.style.setProperty('--accent-color', colors.accent);
  outline.style.setProperty('--text-color', colors.text);
  outline.append(nameTag);

  const host = document.createElement('pagefold-outline');
  const shadowRoot = host.attachShadow({ mode: 'open' });
  adoptStyleSheet(shadowRoot, outlineCss);
  shadowRoot.append(outline);
  document.documentElement.append(host);

  // Only the top layer covers a modal dialog. Safari supports popovers from version 17.
  if (typeof outline.showPopover === 'function') {
    outline.popover = 'manual';
    outline.showPopover();
  }

  let frameId = 0;
  function followTarget(): void {
    positionOutline(outline, nameTag, target);
    frameId = requestAnimationFrame(followTarget);
  }
  followTarget();

  return () => {
    cancelAnimationFrame(frameId);
    host.remove();
  };
}
