import type { FrameEvent } from '../frames/frameProtocol';

export const BRIDGE_SCRIPT_PATH = '/pagefold-web-view-bridge.js';

/** A UTF-8 byte order mark and the doctype, if present. A script before them causes quirks mode. */
const PROLOGUE_PATTERN = /^(\xEF\xBB\xBF)?((\s|<!--.*?-->|<\?[^>]*>)*<!doctype[^>]*>)?/is;

function createBridgeTag(attributes: string): string {
  return `<script src="${BRIDGE_SCRIPT_PATH}" ${attributes}></script>`;
}

function createEventAttribute(event: FrameEvent): string {
  return `data-event="${encodeURIComponent(JSON.stringify(event))}"`;
}

/** Makes the bridge the document's first script. Latin-1 maps bytes one to one in any encoding. */
export function insertBridge(html: Buffer, event?: FrameEvent): Buffer<ArrayBuffer> {
  const tag = createBridgeTag(event ? createEventAttribute(event) : '');
  return Buffer.from(
    html.toString('latin1').replace(PROLOGUE_PATTERN, (prologue) => prologue + tag),
    'latin1',
  );
}

/** Responds with an empty document that only reports `event` to the app. */
export function serveFrameEvent(event: FrameEvent, headers = new Headers()): Response {
  headers.set('content-type', 'text/html');
  return new Response(createBridgeTag(`${createEventAttribute(event)} data-is-empty`), { headers });
}
