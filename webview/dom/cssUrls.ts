import parseValue, { type Node as ValueNode } from 'postcss-value-parser';

const URL_FUNCTION_PATTERN = /url\(|image-set\(/i;

function unescapeCss(text: string): string {
  return text.replace(/\\(?:([\da-f]{1,5})\s?|\n|(.))/gi, (_, hex?: string, character?: string) =>
    hex ? String.fromCodePoint(parseInt(hex, 16)) : (character ?? ''),
  );
}

function createStringNode(node: ValueNode, text: string): ValueNode {
  const value = text.replace(/["\\]/g, '\\$&').replaceAll('\n', '\\a ');
  return { ...node, type: 'string', quote: '"', value };
}

export function hasCssUrl(value: string): boolean {
  return URL_FUNCTION_PATTERN.test(value);
}

/** Replaces each URL in `url()` and `image-set()` of a CSS value or a style attribute. */
export function replaceCssUrls(value: string, replaceUrl: (url: string) => string): string {
  if (!hasCssUrl(value)) return value;
  const parsedValue = parseValue(value).walk((node) => {
    if (node.type !== 'function' || !hasCssUrl(`${node.value}(`)) return;
    const isUrlFunction = node.value.toLowerCase() === 'url';
    node.nodes = node.nodes.map((argument) =>
      argument.type === 'string' || (isUrlFunction && argument.type === 'word')
        ? createStringNode(argument, replaceUrl(unescapeCss(argument.value).trim()))
        : argument,
    );
  });
  return parseValue.stringify(parsedValue.nodes);
}

export function listCssUrls(value: string): string[] {
  const urls: string[] = [];
  replaceCssUrls(value, (url) => {
    urls.push(url);
    return '';
  });
  return urls;
}
