import type { PDFPageProxy, TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

/** Replaces getTextContent, which iterates a stream asynchronously and so throws in WebKit. */
export async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  const items: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items.filter((item) => 'str' in item));
  }
  return items;
}
