import { getMimeType } from '@zip.js/zip.js/mime-types';

import type { DocumentContext } from './DocumentContext';
import { findElements, replaceElement } from './elements';
import { isRemoteUrl, isSelfContained, resolveReference } from './references';

/** `http-equiv` covers refreshes, and policies and encodings that no longer apply. */
const REMOVED_ELEMENTS_SELECTOR = [
  'base',
  'noscript',
  'meta[charset]',
  'meta[http-equiv]:not([http-equiv=content-language i])',
  'link:not([rel~=stylesheet i])',
  'link[rel~=alternate i]',
  'link[disabled]',
  'script[type=speculationrules i]',
].join();

/** `<link rel="preload" onload>` and `<link media="print" onload>` defer a screen stylesheet. */
function activateDeferredStylesheets(document: Document): void {
  for (const link of document.querySelectorAll('link[onload]:is([as=style i], [media=print i])')) {
    link.setAttribute('rel', 'stylesheet');
    link.removeAttribute('media');
    link.removeAttribute('onload');
  }
}

/** The capture cannot read a closed shadow root. */
function openShadowRoots(document: Document): void {
  for (const template of findElements(document, 'template[shadowrootmode]')) {
    template.setAttribute('shadowrootmode', 'open');
  }
}

/** `<frame>` has no `srcdoc`, so the frames of a frameset become a column of inline frames. */
function replaceFrameset(document: Document): void {
  if (document.body.localName !== 'frameset') return;
  const frames = Array.from(document.querySelectorAll('frame'), (frame) =>
    replaceElement(frame, 'iframe', []),
  );
  frames.forEach((frame) => frame.setAttribute('style', 'width:100%;height:90vh;border:0'));
  document.body = document.createElement('body');
  document.body.append(...frames);
}

function replaceImageObjects(document: Document): void {
  for (const element of findElements(document, 'object[data], embed[src]')) {
    const reference = element.getAttribute('data') ?? element.getAttribute('src') ?? '';
    if (!reference.startsWith('data:image/') && !getMimeType(reference).startsWith('image/'))
      continue;
    replaceElement(element, 'img', ['data']).setAttribute('src', reference);
  }
}

/** Audio, video and plug-in content cannot be printed, so it is never read. */
function removeMediaSources({ document, baseUrl, resources }: DocumentContext): void {
  for (const element of findElements(document, 'audio, video, source, track, embed, object')) {
    const name = element.localName === 'object' ? 'data' : 'src';
    const reference = element.getAttribute(name) ?? '';
    if (isSelfContained(reference)) continue;
    resources.resolveLocalUrl(reference, baseUrl);
    element.removeAttribute(name);
  }
}

/** A relative link would otherwise resolve against the prepared file's temporary path. */
function resolveLinks({ document, baseUrl }: DocumentContext): void {
  for (const link of findElements(document, 'a[href]:not([href^="#"])')) {
    const url = resolveReference(link.getAttribute('href') ?? '', baseUrl);
    if (url && isRemoteUrl(url)) {
      link.setAttribute('href', url.href.replace(/^file:/, 'https:'));
    } else if (url?.href.startsWith(`${baseUrl}#`)) {
      link.setAttribute('href', url.hash);
    }
  }
}

/** Rewrites or removes the markup that cannot work in a single offline file. */
export function normalizeDocument(context: DocumentContext): void {
  const { document } = context;
  activateDeferredStylesheets(document);
  findElements(document, REMOVED_ELEMENTS_SELECTOR).forEach((element) => element.remove());
  openShadowRoots(document);
  replaceFrameset(document);
  replaceImageObjects(document);
  removeMediaSources(context);
  resolveLinks(context);
}
