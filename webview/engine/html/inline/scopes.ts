/** A parsed document, or the content of a declarative shadow root in it. */
export type Scope = Document | DocumentFragment;

/** DOMParser leaves a declarative shadow root as a template, which selectors do not enter. */
export function listScopes(scope: Scope): Scope[] {
  const templates = scope.querySelectorAll<HTMLTemplateElement>('template[shadowrootmode]');
  return [scope, ...[...templates].flatMap(({ content }) => listScopes(content))];
}

export function selectInScopes(scopes: Scope[], selector: string): Element[] {
  return scopes.flatMap((scope) => [...scope.querySelectorAll(selector)]);
}
