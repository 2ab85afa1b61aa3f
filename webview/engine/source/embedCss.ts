import { Rule, type Declaration } from 'postcss';

import type { DocumentContext } from './DocumentContext';
import type { SourceResources } from './SourceResources';
import { hasCssUrl, replaceCssUrls } from '../../dom/cssUrls';
import { EMPTY_URL } from '../../dom/urls';
import { parseStylesheet } from '../html/css/parseStylesheet';
import { isRuleUsed } from '../html/css/ruleUsage';
import type { TextResource } from '../html/resources/ResourceStore';

/** Word and LibreOffice enclose a stylesheet in an HTML comment, which postcss reads as a selector. */
const HTML_COMMENT_MARKER_PATTERN = /^\s*<!--|-->\s*$/g;

export function embedStyleAttribute(
  value: string,
  baseUrl: string,
  resources: SourceResources,
): string {
  return replaceCssUrls(value, (url) => resources.embedReference(url, baseUrl) ?? EMPTY_URL);
}

/** A missing image of a rule that matches nothing does not count as a blocked resource. */
function embedDeclaration(
  declaration: Declaration,
  { document, baseUrl, resources }: DocumentContext,
): void {
  const { parent, value } = declaration;
  declaration.value = replaceCssUrls(value, (url) => {
    const isIrrelevant =
      !resources.isAvailable(url, baseUrl) &&
      parent instanceof Rule &&
      !isRuleUsed(parent, [document]);
    return isIrrelevant ? EMPTY_URL : (resources.embedReference(url, baseUrl) ?? EMPTY_URL);
  });
}

/** Returns the text of a `style` element that holds a stylesheet and everything it references. */
export async function embedStylesheet(
  { text, baseUrl }: TextResource,
  context: DocumentContext,
): Promise<string> {
  let css = text.replace(HTML_COMMENT_MARKER_PATTERN, '');
  if (hasCssUrl(css) || /@import/i.test(css)) {
    const root = await parseStylesheet({ text: css, baseUrl }, (url) =>
      context.resources.readText(url, baseUrl),
    );
    root.walkDecls((declaration) => embedDeclaration(declaration, context));
    css = root.toString();
  }
  return css.replace(/<\/(style)/gi, '<\\/$1');
}
