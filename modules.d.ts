/** Metro resolves an HTML import to an asset id. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*/generated/page-script' {
  const source: string;
  export default source;
}

/** esbuild embeds a font that the engine imports as a data URL. */
declare module '*.woff2' {
  const dataUrl: string;
  export default dataUrl;
}

/** esbuild embeds a stylesheet that a web view bundle imports as text. */
declare module '*.inline.css' {
  const cssText: string;
  export default cssText;
}
