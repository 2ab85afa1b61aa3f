/* An important declaration in a layer overrides the page's own, whatever their specificity. */
@layer pagefold-selection {
  [data-pagefold-selection='hidden'] {
    display: none !important;
  }

  [data-pagefold-selection='outside'] {
    opacity: 0.22 !important;
  }

  ::highlight(pagefold-outside) {
    color: rgb(128 128 128 / 28%);
  }
}
