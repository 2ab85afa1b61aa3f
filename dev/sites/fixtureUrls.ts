export const FIXTURE_URLS = {
  article: 'https://fieldnotes.example/coast/salt-marshes',
  linkedArticle: 'https://fieldnotes.example/coast/tide-tables',
  receipt: 'https://shop.example/receipt',
  shortPage: 'https://status.example/short',
  /** A readable page with one image that never arrives. */
  hangingRequest: 'https://status.example/ferries',
  pdf: 'https://fieldnotes.example/downloads/tide-table.pdf',
  /** Redirects to `article`. */
  redirect: 'https://link.example/marsh',
  insecureRedirect: 'https://oldrecipes.example/soup',
  notFound: 'https://fieldnotes.example/missing',
  invalidCertificate: 'https://expired.example/',
  unknownHost: 'https://unknown.example/',
  refusedConnection: 'https://refused.example/',
  /** Fails at once with the web view's own timeout error. */
  connectionTimeout: 'https://timeout.example/',
  /** Never answers, so the app's timeout applies. */
  noResponse: 'https://silent.example/',
} as const;
