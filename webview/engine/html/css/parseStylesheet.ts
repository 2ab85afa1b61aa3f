import { AtRule, type ChildNode, type Root } from 'postcss';
import parseCssSafely from 'postcss-safe-parser';
import parseValue from 'postcss-value-parser';

import { replaceCssUrls } from '../../../dom/cssUrls';
import { resolveUrl } from '../../../dom/urls';
import type { TextResource } from '../resources/ResourceStore';

/** Bounds the work for stylesheets that each import the next one several times. */
const MAX_IMPORT_COUNT = 500;

export type StylesheetReader = (url: string) => Promise<TextResource | null>;

interface ImportRule {
  reference: string;
  /** The at-rules that express the import's layer and conditions, outermost first. */
  wrappers: { name: string; params: string }[];
}

function parseImportRule({ params }: AtRule): ImportRule {
  const [source, ...nodes] = parseValue(params).nodes;
  const reference = (source?.type === 'function' ? source.nodes[0] : source)?.value ?? '';
  const wrappers: ImportRule['wrappers'] = [];
  let mediaQuery = '';
  for (const node of nodes) {
    const argumentText = node.type === 'function' ? parseValue.stringify(node.nodes) : '';
    if (node.value === 'layer') wrappers.push({ name: 'layer', params: argumentText });
    else if (node.value === 'supports')
      wrappers.push({ name: 'supports', params: `(${argumentText})` });
    else mediaQuery += parseValue.stringify(node);
  }
  if (mediaQuery.trim()) wrappers.push({ name: 'media', params: mediaQuery.trim() });
  return { reference, wrappers };
}

/** Browsers ignore an import that follows a rule with a block. */
function listValidImports({ nodes }: Root): AtRule[] {
  const blockIndex = nodes.findIndex((node) => 'nodes' in node && node.nodes);
  return nodes
    .slice(0, blockIndex < 0 ? undefined : blockIndex)
    .filter((node): node is AtRule => node.type === 'atrule' && /^import$/i.test(node.name));
}

/** Parses a stylesheet, makes its URLs absolute and replaces its imports with their rules. */
export function parseStylesheet(
  source: TextResource,
  readStylesheet: StylesheetReader,
): Promise<Root> {
  let importCount = 0;

  async function parseSource(
    { text, baseUrl }: TextResource,
    ancestorUrls: string[],
  ): Promise<Root> {
    const root = parseCssSafely(text, { map: false }).root();
    root.walkComments((comment) => void comment.remove());
    root.walkDecls((declaration) => {
      declaration.value = replaceCssUrls(declaration.value, (url) => resolveUrl(url, baseUrl));
    });

    for (const importRule of listValidImports(root)) {
      const { reference, wrappers } = parseImportRule(importRule);
      const url = resolveUrl(reference, baseUrl);
      if (ancestorUrls.includes(url) || ++importCount > MAX_IMPORT_COUNT) continue;
      const importedSource = await readStylesheet(url);
      if (!importedSource) continue;
      const { nodes } = await parseSource(importedSource, [...ancestorUrls, url]);
      importRule.replaceWith(
        wrappers.reduceRight<ChildNode[]>(
          (children, wrapper) => [new AtRule({ ...wrapper, nodes: [] }).append(children)],
          nodes,
        ),
      );
    }
    root.walkAtRules(/^(import|charset)$/i, (rule) => void rule.remove());
    return root;
  }

  return parseSource(source, [source.baseUrl]);
}
