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
</style>
<div id="container"><div class="pdfViewer"></div></div>
<script type="module" src="/scripts/pdfViewer.js"></script>
