import { renameElement } from './CaptureContext';
import { HTML_NAMESPACE } from '../../../dom/elements';
import type { ElementMarkup } from '../../../dom/serializeHtml';

/** The start tag of each of these ends an open paragraph. */
const BLOCK_SELECTOR =
  'address,article,aside,blockquote,center,dd,details,dialog,div,dl,dt,fieldset,figcaption,figure,' +
  'footer,form,h1,h2,h3,h4,h5,h6,header,hgroup,hr,li,main,menu,nav,ol,p,pre,section,summary,ul';

const NON_RENDERED_SELECTOR = 'script,style,template,form:empty,input[type=hidden]';

/** The parser moves these descendants of a table in front of it. */
const MISPLACED_IN_TABLE_SELECTOR = [
  `:scope > :not(caption,colgroup,col,thead,tbody,tfoot,tr,${NON_RENDERED_SELECTOR})`,
  `:scope > :is(thead,tbody,tfoot) > :not(tr,${NON_RENDERED_SELECTOR})`,
  `:scope > :is(thead,tbody,tfoot) > tr > :not(td,th,${NON_RENDERED_SELECTOR})`,
].join();

const TABLE_PART_PATTERN = /^(caption|colgroup|thead|tbody|tfoot|tr|td|th)$/;

const renamedElements = new WeakSet<Element>();

function isOutsideTable({ parentElement }: Element): boolean {
  if (!parentElement || renamedElements.has(parentElement)) return true;
  return !/^(table|thead|tbody|tfoot|tr)$/.test(parentElement.localName);
}

function isChangedByParser(element: Element): boolean {
  const { localName } = element;
  switch (localName) {
    case 'html':
    case 'head':
    case 'body':
      return element.ownerDocument !== document;
    case 'frameset':
    case 'xmp':
    case 'plaintext':
      return true;
    case 'p': {
      const allowsTable = document.compatMode === 'BackCompat';
      return (
        element.querySelector(allowsTable ? BLOCK_SELECTOR : `${BLOCK_SELECTOR},table`) !== null
      );
    }
    case 'a':
    case 'button':
    case 'form':
      return Boolean(element.parentElement?.closest(localName));
    case 'li':
      return element.parentElement?.closest('li,ul,ol,menu')?.localName === 'li';
    case 'table':
      return element.querySelector(MISPLACED_IN_TABLE_SELECTOR) !== null;
    default:
      return TABLE_PART_PATTERN.test(localName) && isOutsideTable(element);
  }
}

/** Renames an element that scripts have nested in a way that the HTML parser would undo. */
export function preserveNesting(element: Element, markup: ElementMarkup): void {
  if (isChangedByParser(element) && element.namespaceURI === HTML_NAMESPACE) {
    renamedElements.add(element);
    renameElement(markup);
  } else {
    renamedElements.delete(element);
  }
}
