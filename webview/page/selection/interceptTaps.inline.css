@layer pagefold-selection {
  * {
    cursor: pointer !important;
    -webkit-user-select: none !important;
    -webkit-touch-callout: none !important;
    -webkit-tap-highlight-color: transparent !important;
  }

  /* These consume a tap without dispatching a click event in this document. */
  iframe,
  embed,
  object,
  video,
  audio,
  input,
  select,
  textarea,
  button:disabled {
    pointer-events: none !important;
  }
}
