/* In the first layer, a normal declaration loses to the page's and an important one wins. */
@layer pagefold {
  *,
  ::before,
  ::after {
    /* An animation would restart in the snapshot and print at its first frame. */
    animation-duration: 0s !important;
    animation-delay: 0s !important;
    animation-iteration-count: 1 !important;
    animation-timeline: auto !important;
    transition: none !important;
    content-visibility: visible !important;
    scrollbar-width: none !important;
    /* iOS omits backgrounds for any other value. */
    -webkit-print-color-adjust: exact !important;
    print-color-adjust: exact !important;
  }

  ::-webkit-scrollbar {
    display: none !important;
  }

  html {
    -webkit-text-size-adjust: 100% !important;
  }

  h1,
  h2,
  h3,
  h4,
  h5,
  h6 {
    break-after: avoid;
  }

  tr,
  figure {
    break-inside: avoid;
  }

  /* Set when backgrounds are off; a style attribute cannot reach a pseudo-element. */
  [data-pagefold-cleared]::before,
  [data-pagefold-cleared]::after {
    background: none !important;
  }

  /* The default styles of the elements that the capture renamed. */
  pagefold-element {
    display: block;
  }
  [data-pagefold-tag='html'] {
    all: initial;
    display: block;
  }
  [data-pagefold-tag='head'] {
    display: none;
  }
  [data-pagefold-tag='body'] {
    margin: 8px;
  }
  [data-pagefold-tag='p'] {
    margin-block: 1em;
  }
  [data-pagefold-tag='a'] {
    display: inline;
  }
  [data-pagefold-tag='button'] {
    display: inline-block;
  }
  [data-pagefold-tag='li'] {
    display: list-item;
  }
  [data-pagefold-tag='xmp'],
  [data-pagefold-tag='plaintext'] {
    font-family: monospace;
    white-space: pre;
  }
  [data-pagefold-tag='table'] {
    display: table;
  }
  [data-pagefold-tag='caption'] {
    display: table-caption;
  }
  [data-pagefold-tag='colgroup'] {
    display: table-column-group;
  }
  [data-pagefold-tag='thead'] {
    display: table-header-group;
  }
  [data-pagefold-tag='tbody'] {
    display: table-row-group;
  }
  [data-pagefold-tag='tfoot'] {
    display: table-footer-group;
  }
  [data-pagefold-tag='tr'] {
    display: table-row;
  }
  [data-pagefold-tag='td'],
  [data-pagefold-tag='th'] {
    display: table-cell;
    vertical-align: middle;
  }
}
