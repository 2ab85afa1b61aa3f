/**
 * Stops a page's scripts from opening the connections that a content security policy permits or
 * blocks too late: frames, connection hints, navigations, new windows and WebRTC.
 *
 * The function's source text becomes the page's first script, so it must reference no outer binding.
 */
export function installNetworkGuard(): void {
  const REMOTE_URL_PATTERN = /^\s*((https?|ftp):|[/\\]{2})/i;
  const HINT_PATTERN = /\b(preconnect|dns-prefetch|prefetch|prerender)\b/gi;

  function filterUrl(url: unknown): unknown {
    return REMOTE_URL_PATTERN.test(String(url)) ? 'about:blank' : url;
  }

  function filterLinkTypes(linkTypes: unknown): string {
    return String(linkTypes).replace(HINT_PATTERN, 'blocked');
  }

  function filterMarkup(markup: unknown): unknown {
    if (typeof markup !== 'string') return markup;
    return markup
      .replace(/<link\b[^>]*/gi, filterLinkTypes)
      .replace(/(<i?frame\b[^>]*?\s)(src\s*=\s*["']?\s*(https?:|\/\/))/gi, '$1data-blocked-$2');
  }

  function filterAttribute(element: unknown, name: string, value: unknown): unknown {
    if (element instanceof HTMLLinkElement && name === 'rel') return filterLinkTypes(value);
    if (element instanceof HTMLIFrameElement && name === 'src') return filterUrl(value);
    if (element instanceof HTMLIFrameElement && name === 'srcdoc') return filterMarkup(value);
    return value;
  }

  function wrapMember(
    prototype: object,
    name: string,
    filterArguments: (values: unknown[], receiver: unknown) => unknown[],
  ): void {
    const descriptor = Object.getOwnPropertyDescriptor(prototype, name) ?? {};
    const field = 'set' in descriptor ? 'set' : 'value';
    const original: unknown = Reflect.get(descriptor, field);
    if (typeof original !== 'function') return;
    Object.defineProperty(prototype, name, {
      [field](this: unknown, ...values: unknown[]): unknown {
        return Reflect.apply(original, this, filterArguments(values, this));
      },
    });
  }

  // A MutationObserver would be too late: the connection opens when the element is inserted.
  const markupSinks: [object, string[]][] = [
    [Element.prototype, ['innerHTML', 'outerHTML', 'insertAdjacentHTML', 'setHTMLUnsafe']],
    [ShadowRoot.prototype, ['innerHTML', 'setHTMLUnsafe']],
    [Document.prototype, ['write', 'writeln']],
    [DOMParser.prototype, ['parseFromString']],
    [Range.prototype, ['createContextualFragment']],
    [HTMLIFrameElement.prototype, ['srcdoc']],
  ];
  for (const [prototype, names] of markupSinks) {
    names.forEach((name) => wrapMember(prototype, name, (values) => values.map(filterMarkup)));
  }
  wrapMember(HTMLIFrameElement.prototype, 'src', (values) => values.map(filterUrl));
  wrapMember(HTMLLinkElement.prototype, 'rel', (values) => values.map(filterLinkTypes));
  wrapMember(Element.prototype, 'setAttribute', ([name, value], element) => [
    name,
    filterAttribute(element, String(name).toLowerCase(), value),
  ]);

  window.open = () => null;
  HTMLFormElement.prototype.submit = () => undefined;
  Reflect.deleteProperty(window, 'RTCPeerConnection');
  Reflect.deleteProperty(window, 'webkitRTCPeerConnection');

  // Without the Navigation API (before iOS 26.2), the app's own refusal to navigate applies.
  if ('navigation' in window) {
    window.navigation.addEventListener('navigate', (event) => {
      const isLeaving = !event.destination.sameDocument && event.navigationType !== 'reload';
      if (isLeaving && !event.destination.url.startsWith('about:')) event.preventDefault();
    });
  }
}
