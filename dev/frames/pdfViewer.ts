// The script of public/pdf-viewer.html, which the PdfView stand-in shows in an iframe.
import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { PdfViewHandle, PdfViewProps } from '@/adapters/views';

declare global {
  interface Window {
    showPdf: (props: PdfViewProps) => PdfViewHandle;
  }
}

const ZOOM_PER_WHEEL_PIXEL = 0.01;

GlobalWorkerOptions.workerSrc = '/pdfjs/legacy/build/pdf.worker.min.mjs';

function forwardLinkPresses(container: HTMLElement, onLinkPress: (url: string) => void): void {
  container.addEventListener('click', (event) => {
    const link = event.target instanceof Element ? event.target.closest('a') : null;
    if (!link || link.origin === location.origin) return;
    event.preventDefault();
    onLinkPress(link.href);
  });
}

/** Browsers report a pinch on a trackpad as a wheel event with `ctrlKey`. */
function enablePinchZoom(container: HTMLElement, viewer: PDFViewer): void {
  container.addEventListener('wheel', (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    viewer.updateScale({
      scaleFactor: Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL),
      origin: [event.clientX, event.clientY],
    });
  });
}

window.showPdf = ({ uri, password, onLoad, onPageChange, onLinkPress, onError }) => {
  const container = document.querySelector('div');
  if (!container) throw new Error('pdf-viewer.html has no container element');
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    annotationMode: AnnotationMode.ENABLE,
  });
  linkService.setViewer(viewer);
  forwardLinkPresses(container, onLinkPress);
  enablePinchZoom(container, viewer);

  function fitPageWidth(): void {
    if (viewer.pagesCount > 0 && window.innerWidth > 0) viewer.currentScaleValue = 'page-width';
  }

  window.addEventListener('resize', fitPageWidth);
  eventBus.on('pagesinit', () => {
    fitPageWidth();
    onLoad(viewer.pagesCount);
  });
  eventBus.on('pagechanging', () => onPageChange(viewer.currentPageNumber));

  getDocument({
    url: uri,
    password,
    disableRange: true,
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
  }).promise.then((pdfDocument) => {
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
  }, onError);

  return { goToPage: (pageNumber) => linkService.goToPage(pageNumber) };
};
