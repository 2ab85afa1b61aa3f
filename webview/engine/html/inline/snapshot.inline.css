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

  /* A style attribute cannot reach a pseudo-element. */
  [data-pagefold-cleared]::before,
  [data-pagefold-cleared]::after {
    background: none !important;
  }
}
