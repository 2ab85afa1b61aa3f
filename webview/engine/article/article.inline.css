html {
  color: #1a202c;
  -webkit-text-size-adjust: 100%;
}

body {
  margin: 0;
}

/* 36rem holds about 75 characters a line. */
body > article {
  max-width: 36rem;
  margin: 0 auto;
  font-family: 'Source Serif 4', serif;
  line-height: 1.55;
  overflow-wrap: break-word;
  orphans: 2;
  widows: 2;
}

body > .sans,
.byline,
figcaption,
table {
  font-family: Inter, sans-serif;
  /* Contextual alternates have no Unicode mapping, so they would not be searchable in the PDF. */
  font-variant-ligatures: no-contextual;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1.6rem 0 0.5rem;
  font-size: 1rem;
  line-height: 1.25;
  break-inside: avoid;
  break-after: avoid;
}

/* WebKit ignores `break-after: avoid`, so a heading reserves the lines below it on its own page. */
:is(h2, h3, h4, h5, h6)::after {
  content: '';
  display: block;
  height: 4rem;
  margin-bottom: -4rem;
  pointer-events: none;
}

h1 {
  margin-top: 0;
  font-size: 1.8rem;
  line-height: 1.18;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.3rem;
}

h3 {
  font-size: 1.12rem;
}

:is(h1, h2, h3, h4, h5, h6, strong, b, th, dt) {
  font-weight: 600;
}

:is(p, ul, ol, dl) {
  margin: 0 0 0.75rem;
}

:is(ul, ol, dd) {
  margin-inline: 0;
  padding-inline-start: 1.6rem;
}

li,
li > :is(p, ul, ol) {
  margin-block: 0.25rem;
}

.byline,
figcaption,
caption {
  color: #556378;
  font-size: 0.8rem;
  line-height: 1.45;
  text-align: start;
}

body > article > div {
  margin-top: 1.1rem;
}

a[href] {
  color: inherit;
  text-decoration-color: #94a3b8;
  text-decoration-thickness: 0.05em;
  text-underline-offset: 0.15em;
}

:is(sub, sup) {
  line-height: 0;
}

:is(figure, blockquote, pre, table, math[display='block']) {
  margin: 1.1rem 0;
}

:is(figure, img, tr, math) {
  break-inside: avoid;
}

/* The height limit leaves room for a caption on the same page. */
:is(img, svg) {
  max-width: 100%;
  max-height: 70vh;
  object-fit: contain;
  vertical-align: middle;
}

img,
figure > svg {
  height: auto;
}

/* An image that failed to load takes no space, but stays in the layout so that it is reported. */
img[src='data:,']:not([srcset]) {
  position: absolute;
  max-width: 0;
  max-height: 0;
  opacity: 0;
}

figure :is(img, svg) {
  display: block;
  margin-inline: auto;
}

figcaption {
  margin: 0.5rem 0 1.1rem;
}

:is(figcaption, td, th) p {
  margin: 0;
}

blockquote {
  padding-inline-start: 1rem;
  border-inline-start: 2px solid #cbd5e1;
  color: #334155;
}

:is(pre, code, kbd, samp, tt) {
  font-family: 'JetBrains Mono', monospace;
  font-size: 0.84em;
  font-variant-ligatures: none;
}

pre {
  padding: 0.7rem 0.85rem;
  border: 1px solid #e2e8f0;
  border-radius: 4px;
  background: #f8fafc;
  font-size: 0.72rem;
  direction: ltr;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  tab-size: 4;
  orphans: 4;
  widows: 4;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.8rem;
  line-height: 1.4;
}

caption {
  padding-bottom: 0.4rem;
  break-after: avoid;
}

:is(th, td) {
  padding: 0.4rem 0.5rem;
  border-bottom: 1px solid #e2e8f0;
  text-align: start;
  vertical-align: top;
}

thead th {
  border-bottom-color: #556378;
}

hr {
  width: 20%;
  margin: 1.6rem auto;
  border: 0;
  border-top: 1px solid #cbd5e1;
}
