import type { Stylesheet } from './loadStylesheets';
import { copyUsedRules } from './ruleUsage';
import { HTML_NAMESPACE } from '../../../dom/elements';
import { escapeStyleText } from '../../../dom/serializeHtml';

/** Each shadow root needs its own copy of a stylesheet. Above this total, copies hold only used rules. */
const MAX_REPEATED_LENGTH = 1024 * 1024;

/** Replaces each `style` and `link` element with a `style` element that holds its final rules. */
export function writeStylesheets(stylesheets: Stylesheet[]): void {
  for (const { root, owners } of stylesheets) {
    const css = root.toString();
    const isPruned = css.length * (owners.length - 1) > MAX_REPEATED_LENGTH;
    for (const { element, scope } of owners) {
      const style = element.ownerDocument.createElementNS(
        element.namespaceURI ?? HTML_NAMESPACE,
        'style',
      );
      style.textContent = escapeStyleText(isPruned ? copyUsedRules(root, scope).toString() : css);
      element.replaceWith(style);
    }
  }
}
