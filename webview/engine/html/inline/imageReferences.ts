import { selectInScopes, type Scope } from './scopes';
import { hasCssUrl, listCssUrls, replaceCssUrls } from '../../../dom/cssUrls';
import { listOwnerScopes, type Stylesheet } from '../css/loadStylesheets';
import { pruneImageDeclarations } from '../css/ruleUsage';

const IMAGE_ATTRIBUTES = [
  { selector: 'img, input[type=image]', name: 'src' },
  { selector: 'image, feImage', name: 'href' },
  { selector: 'image, feImage', name: 'xlink:href' },
  { selector: '[background]', name: 'background' },
];

/** An attribute or a CSS declaration that refers to images. */
export interface ImageReference {
  urls: string[];
  isCss: boolean;
  replaceUrls: (replaceUrl: (url: string) => string) => void;
}

function listAttributeReferences(scopes: Scope[]): ImageReference[] {
  return IMAGE_ATTRIBUTES.flatMap(({ selector, name }) =>
    selectInScopes(scopes, selector).flatMap((element): ImageReference[] => {
      const url = element.getAttribute(name);
      if (!url) return [];
      return [
        {
          urls: [url],
          isCss: false,
          replaceUrls: (replaceUrl) => element.setAttribute(name, replaceUrl(url)),
        },
      ];
    }),
  );
}

function createCssReference(value: string, setValue: (value: string) => void): ImageReference {
  return {
    urls: listCssUrls(value),
    isCss: true,
    replaceUrls: (replaceUrl) => setValue(replaceCssUrls(value, replaceUrl)),
  };
}

export function listImageReferences(scopes: Scope[], stylesheets: Stylesheet[]): ImageReference[] {
  const styleReferences = selectInScopes(scopes, '[style]').flatMap((element) => {
    const style = element.getAttribute('style') ?? '';
    return hasCssUrl(style)
      ? createCssReference(style, (value) => element.setAttribute('style', value))
      : [];
  });
  const ruleReferences = stylesheets
    .flatMap((stylesheet) => pruneImageDeclarations(stylesheet.root, listOwnerScopes(stylesheet)))
    .map((declaration) =>
      createCssReference(declaration.value, (value) => declaration.assign({ value })),
    );
  return [...listAttributeReferences(scopes), ...styleReferences, ...ruleReferences];
}
