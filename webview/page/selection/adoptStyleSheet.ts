/**
 * Applies `cssText` to `root`, and returns the function that removes it. A page's content security
 * policy can block an added style element, but not a constructed stylesheet.
 */
export function adoptStyleSheet(root: Document | ShadowRoot, cssText: string): () => void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(cssText);
  root.adoptedStyleSheets = [...root.adoptedStyleSheets, styleSheet];
  return () => {
    root.adoptedStyleSheets = root.adoptedStyleSheets.filter((sheet) => sheet !== styleSheet);
  };
}
