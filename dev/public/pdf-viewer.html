<!doctype html>
<meta charset="utf-8" />
<title>PDF</title>
<link rel="stylesheet" href="/pdfjs/legacy/web/pdf_viewer.css" />
<style>
  :root {
    color-scheme: normal;
  }
  #container {
    position: absolute;
    inset: 0;
    overflow: auto;
    scrollbar-width: none;
  }
  .pdfViewer.removePageBorders .page {
    margin-bottom: 12px;
  }
  /* The phone's viewer draws an annotation's appearance, but no icon or pop-up of its own. */
  .annotationLayer :is(img, .popupAnnotation) {
    display: none;
  }
</style>
<div id="container"><div class="pdfViewer"></div></div>
<script type="module" src="/scripts/pdfViewer.js"></script>
