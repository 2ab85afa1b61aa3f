// State that a page cannot be asked for later, and that is therefore recorded when it is created.
import { observeContentChanges } from './contentChanges';
import { interceptMethod, observeMethod } from './interceptMethod';

const shadowRootsByHost = new WeakMap<Element, ShadowRoot>();
const cssSources = new WeakMap<CSSRule | CSSStyleSheet, string>();
const editedSheets = new WeakSet<CSSStyleSheet>();
const fontSources = new WeakMap<FontFace, ConstructorParameters<typeof FontFace>[1]>();

/** WebGL otherwise clears its buffer after each frame, and the canvas reads as transparent. */
function preserveDrawingBuffers(): void {
  interceptMethod(HTMLCanvasElement.prototype, 'getContext', ({ parameters, callOriginal }) => {
    const [contextType, options] = parameters;
    if (String(contextType).includes('webgl')) {
      parameters[1] = Object.assign({}, options, { preserveDrawingBuffer: true });
    }
    return callOriginal();
  });
}

function recordShadowRoots(): void {
  observeMethod(Element.prototype, 'attachShadow', (host, _parameters, shadowRoot) => {
    if (!(shadowRoot instanceof ShadowRoot)) return;
    shadowRootsByHost.set(host, shadowRoot);
    observeContentChanges(shadowRoot);
  });
}

function recordCssSources(): void {
  const { prototype } = CSSStyleSheet;
  for (const name of ['replace', 'replaceSync'] as const) {
    observeMethod(prototype, name, (sheet, [css]) => cssSources.set(sheet, String(css)));
  }
  observeMethod(prototype, 'deleteRule', (sheet) => editedSheets.add(sheet));
  observeMethod(prototype, 'insertRule', (sheet, [css], index) => {
    editedSheets.add(sheet);
    const rule = String(css).includes('var(') && sheet.cssRules[Number(index)];
    if (rule) cssSources.set(rule, String(css));
  });
}

function recordFontSources(): void {
  window.FontFace = new Proxy(FontFace, {
    construct(NativeFontFace, parameters: ConstructorParameters<typeof FontFace>) {
      const face = new NativeFontFace(...parameters);
      fontSources.set(face, parameters[1]);
      return face;
    },
  });
}

export function recordHiddenState(): void {
  preserveDrawingBuffers();
  recordShadowRoots();
  recordCssSources();
  recordFontSources();
}

/** Also returns a closed shadow root. */
export function getShadowRoot(host: Element): ShadowRoot | undefined {
  return host.shadowRoot ?? shadowRootsByHost.get(host);
}

/** Returns the text that a script passed, because `cssText` loses shorthands that use `var()`. */
export function getCssSource(ruleOrSheet: CSSRule | CSSStyleSheet): string | undefined {
  return cssSources.get(ruleOrSheet);
}

export function isSheetEdited(sheet: CSSStyleSheet): boolean {
  return editedSheets.has(sheet);
}

/** Returns the source of a face that a script constructed. */
export function getFontSource(face: FontFace): string | BufferSource | undefined {
  return fontSources.get(face);
}
