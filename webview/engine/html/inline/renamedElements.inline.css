@layer pagefold {
  /* Collapses the wrapper that gave a frame its aspect ratio. */
  :has(> [data-pagefold-embed-link='absolute']),
  :has(> [data-pagefold-embed-link='absolute'])::before {
    height: auto !important;
    padding-block: 0 !important;
    aspect-ratio: auto !important;
  }

  /* The default styles of the elements that the capture renamed. */
  pagefold-element {
    display: block;
  }
  [data-pagefold-tag='iframe'] {
    break-inside: avoid;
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
