import { list, type AtRule, type Root } from 'postcss';

import { listCssUrls } from '../../../dom/cssUrls';
import { getFontKey } from '../../../dom/fontKeys';
import { isDataUrl } from '../../../dom/urls';

const OBSOLETE_FORMAT_PATTERN = /format\(\s*["']?(embedded-opentype|svg)|\.(eot|svg)[?#"]/i;

export interface FontFaceRule {
  rule: AtRule;
  key: string;
  /** The first source that a web view can load, which is the one that the page loaded. */
  url: string;
}

function getDescriptor(rule: AtRule, name: string): string | undefined {
  let value: string | undefined;
  rule.walkDecls(name, (declaration) => {
    value = declaration.value;
  });
  return value;
}

function getRuleKey(rule: AtRule): string {
  const family = (getDescriptor(rule, 'font-family') ?? '').replace(/["']/g, '');
  // Constructing a face normalizes its descriptors, and loads nothing.
  const face = new FontFace(family, 'url(data:,)', {
    style: getDescriptor(rule, 'font-style'),
    weight: getDescriptor(rule, 'font-weight'),
    unicodeRange: getDescriptor(rule, 'unicode-range'),
  });
  return getFontKey(face);
}

/** Lists the `@font-face` rules that load a file. */
export function listFontFaceRules(root: Root): FontFaceRule[] {
  const faces: FontFaceRule[] = [];
  root.walkAtRules(/^font-face$/i, (rule) => {
    const [url] = list
      .comma(getDescriptor(rule, 'src') ?? '')
      .filter((source) => !OBSOLETE_FORMAT_PATTERN.test(source))
      .flatMap(listCssUrls);
    if (url) faces.push({ rule, key: getRuleKey(rule), url });
  });
  return faces;
}

/** A face that is already inline costs no request, so the measured layout decides on it later. */
export function isFontFaceNeeded({ key, url }: FontFaceRule, usedFontKeys: string[]): boolean {
  return isDataUrl(url) || usedFontKeys.includes(key);
}
