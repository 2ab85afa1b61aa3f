// The first script of every document in a web view's iframe: what the native view does on a phone.
import { FRAME_NAME_PREFIX, type FrameEvent } from './frameProtocol';

const appWindow = window.parent;

function postEvent(event: FrameEvent): void {
  appWindow.postMessage(event, '*');
}

function postDocumentState(type: 'commit' | 'interactive' | 'load' | 'urlChange'): void {
  postEvent({ type, url: location.href, title: document.title });
}

/** Uses a script element, because the policies of the engine and of local pages may forbid `eval`. */
function runScript(source: string): void {
  const script = document.createElement('script');
  script.textContent = `document.currentScript.remove();${source}`;
  document.documentElement.append(script);
}

function handleNavigation(event: NavigateEvent): void {
  const { sameDocument, url } = event.destination;
  const isSameOriginPost = event.formData !== null && new URL(url).origin === location.origin;
  if (sameDocument || isSameOriginPost) return;
  event.preventDefault();
  postEvent({ type: 'navigationRequest', url });
}

function postViewportWidth(): void {
  const elements = document.querySelectorAll<HTMLMetaElement>('meta[name=viewport i]');
  const [, width] = /\bwidth=([\d.]+)/.exec([...elements].at(-1)?.content ?? '') ?? [];
  postEvent({ type: 'viewport', widthPx: width ? Number(width) : null });
}

function installBridge(): void {
  window.ReactNativeWebView = {
    postMessage: (data) => postEvent({ type: 'message', data: String(data) }),
  };
  window.addEventListener('message', (event) => {
    if (event.source !== appWindow) return;
    event.stopImmediatePropagation();
    runScript(String(event.data));
  });
  navigation.addEventListener('navigate', handleNavigation);
  navigation.addEventListener('currententrychange', () => postDocumentState('urlChange'));
  window.addEventListener('DOMContentLoaded', () => postDocumentState('interactive'));
  window.addEventListener('load', () => postDocumentState('load'));
  new MutationObserver(postViewportWidth).observe(document.head, {
    childList: true,
    subtree: true,
    attributeFilter: ['content'],
  });
  postDocumentState('commit');
  const documentStartScript = window.name.slice(FRAME_NAME_PREFIX.length);
  if (documentStartScript) runScript(documentStartScript);
}

const { event: serializedEvent, isEmpty } = document.currentScript?.dataset ?? {};
document.currentScript?.remove();

if (window.name.startsWith(FRAME_NAME_PREFIX)) {
  if (serializedEvent) postEvent(JSON.parse(decodeURIComponent(serializedEvent)) as FrameEvent);
  if (isEmpty === undefined) installBridge();
}
